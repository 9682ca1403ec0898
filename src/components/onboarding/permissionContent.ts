import type { IconName } from '../common';

export type OnboardingPermission = 'location' | 'backgroundLocation' | 'notifications';

interface PermissionContent {
  icon: IconName;
  title: string;
  body: string;
  warning?: { icon: IconName; title: string; body: string };
  requestLabel: string;
  grantedTitle: string;
  deniedTitle: string;
  deniedBody: string;
}

export const PERMISSION_CONTENT: Record<OnboardingPermission, PermissionContent> = {
  location: {
    icon: 'location-on',
    title: 'Let your contacts see where you are',
    body: 'Holdfast adds your location to alerts, timers and check-ins, and to nothing else.',
    requestLabel: 'Allow location',
    grantedTitle: 'Location is on',
    deniedTitle: 'Location is off',
    deniedBody: 'Alerts still go out, but they’ll say “location unavailable”.',
  },
  backgroundLocation: {
    icon: 'share-location',
    title: 'Keep sharing when your phone is locked',
    // Google Play requires this disclosure before the prompt: the data, the features, background use.
    body: 'During an alert or a timer, Holdfast collects your location so your contacts can find you, even when the app is closed or not in use.',
    warning: {
      icon: 'battery-alert',
      title: 'This can drain your battery',
      body: 'It stops when the alert or timer ends.',
    },
    requestLabel: 'Allow in the background',
    grantedTitle: 'Background location is on',
    deniedTitle: 'Background location is off',
    deniedBody: 'Sharing may stop when you lock your phone.',
  },
  notifications: {
    icon: 'notifications-active',
    title: 'Get a warning before a timer runs out',
    body: 'Holdfast also reminds you to check in, and tells you if an alert hasn’t been sent.',
    requestLabel: 'Allow notifications',
    grantedTitle: 'Notifications are on',
    deniedTitle: 'Notifications are off',
    deniedBody: 'A timer or a missed check-in will alert your contacts without warning you first.',
  },
};
