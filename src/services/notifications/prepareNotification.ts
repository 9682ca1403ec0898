import notifee, {
  AndroidImportance,
  AndroidStyle,
  type AndroidChannel,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { LocalNotification } from './NotificationsService';

export const CANCEL_ACTION_ID = 'cancel';

const DEFAULT_CHANNEL: AndroidChannel = {
  id: 'default',
  name: 'Alerts and reminders',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const SILENT_CHANNEL: AndroidChannel = {
  id: 'silent',
  name: 'Silent updates',
  importance: AndroidImportance.HIGH,
  vibration: false,
};

const CANCELLABLE_CATEGORY: IOSNotificationCategory = {
  id: 'cancellable',
  actions: [{ id: CANCEL_ACTION_ID, title: 'Cancel', authenticationRequired: true }],
};

/** On Android, Notifee parses the title and the body as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

// Notifee's validators reject a key whose value is undefined, so optional keys are spread in.

function buildAndroidOptions({
  body,
  isSilent,
  cancelAction,
}: LocalNotification): NotificationAndroid {
  return {
    smallIcon: 'ic_notification',
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    ...(!isSilent && { sound: 'default' }),
    ...(cancelAction && {
      actions: [{ title: 'Cancel', pressAction: { id: CANCEL_ACTION_ID } }],
      timeoutAfter: Math.max(1, cancelAction.timeoutMs),
    }),
  };
}

function buildIosOptions({ isSilent, cancelAction }: LocalNotification): NotificationIOS {
  return {
    interruptionLevel: 'timeSensitive',
    ...(!isSilent && { sound: 'default' }),
    ...(cancelAction && { categoryId: CANCELLABLE_CATEGORY.id }),
  };
}

/** Registers the Android channel and iOS category that `notification` needs, and converts it. */
export async function prepareNotification(notification: LocalNotification): Promise<Notification> {
  const { id, title, body, target, isSilent, cancelAction } = notification;
  const channel = isSilent ? SILENT_CHANNEL : DEFAULT_CHANNEL;
  await notifee.createChannel(channel);
  if (cancelAction) {
    await notifee.setNotificationCategories([CANCELLABLE_CATEGORY]);
  }
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { target },
    android: { ...buildAndroidOptions(notification), channelId: channel.id },
    ios: buildIosOptions(notification),
  };
}
