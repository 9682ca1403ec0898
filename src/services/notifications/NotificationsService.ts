import type { Unsubscribe } from '../Unsubscribe';

export const NOTIFICATION_TARGETS = [
  'home',
  'alert',
  'timer',
  'checkIn',
  'contacts',
  'signIn',
  'triggers',
] as const;

/** The part of the app that a press on the notification opens. */
export type NotificationTarget = (typeof NOTIFICATION_TARGETS)[number];

export interface LocalNotification {
  /** A notification replaces any other with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
  /** No sound and no vibration. */
  isSilent?: boolean;
  /**
   * Adds a Cancel button, which on iOS needs the phone to be unlocked. The whole notification
   * disappears after `timeoutMs`.
   */
  cancelAction?: { timeoutMs: number };
}

export interface ScheduledNotification extends Omit<LocalNotification, 'cancelAction'> {
  timestampMs: number;
  repeatsWeekly?: boolean;
}

export interface NotificationEvent {
  /** `press` is the notification itself, and `cancel` its Cancel button. */
  type: 'press' | 'cancel';
  notificationId: string;
  target: NotificationTarget;
}

/** In the background, the system keeps the app running until the returned promise settles. */
export type NotificationListener = (event: NotificationEvent) => Promise<void> | void;

export interface NotificationsService {
  showNotification: (notification: LocalNotification) => Promise<void>;
  /**
   * Exact when the `exactAlarms` permission is granted, otherwise possibly late. A `timestampMs` in
   * the past shows at once or, with `repeatsWeekly`, moves to its next weekly occurrence.
   */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  /** Removes the notification, whether it is displayed or scheduled. */
  cancelNotification: (id: string) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Covers the foreground, the background and the press that launched the app. */
  onNotificationEvent: (listener: NotificationListener) => Unsubscribe;
}
