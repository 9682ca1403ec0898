import type { ReactElement } from 'react';
import { selectPermissions } from '../../store/device/deviceSlice';
import { enablePermission } from '../../store/device/permissionThunks';
import { useStoreDispatch, useStoreSelector } from '../../store/hooks';
import { Banner } from '../common';

interface NotificationNoticeProps {
  /** What the user misses without notifications. */
  disabledBody: string;
  /** What can arrive late without exact alarms. */
  inexactBody: string;
}

/** Appears when a scheduled notification would not arrive, or could arrive late. */
export function NotificationNotice({
  disabledBody,
  inexactBody,
}: NotificationNoticeProps): ReactElement | null {
  const dispatch = useStoreDispatch();
  const { notifications = 'granted', exactAlarms = 'granted' } =
    useStoreSelector(selectPermissions);

  if (notifications !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="notifications-off"
        title="Notifications are off"
        body={disabledBody}
        action={{
          label: notifications === 'blocked' ? 'Open Settings' : 'Allow notifications',
          onPress: () => dispatch(enablePermission('notifications')),
        }}
      />
    );
  }
  return exactAlarms === 'granted' ? null : (
    <Banner
      tone="warning"
      icon="alarm-off"
      title="Alarms and reminders are off"
      body={inexactBody}
      action={{
        label: 'Open Settings',
        onPress: () => dispatch(enablePermission('exactAlarms')),
      }}
    />
  );
}
