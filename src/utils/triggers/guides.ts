import type { DevicePlatform, DeviceService } from '../../services/device/DeviceService';
import { getAndroidGuides } from './androidGuides';
import { getIosGuides } from './iosGuides';
import type { GuideName, TriggerGuide } from './TriggerGuide';

const EXTERNAL_TRIGGER_LIMITS = [
  'With no connection, open Holdfast to send the SOS as a text. Autodial also waits until you open it.',
  'After your phone restarts, nothing works until you’ve unlocked it once.',
];

const EARPHONE_GUIDE: TriggerGuide = {
  title: 'Earphone button',
  icon: 'headphones',
  summary: 'Press volume three times. Works while Holdfast is open.',
  isForegroundOnly: true,
  methods: [
    {
      title: 'Triple press',
      worksWhileLocked: 'no',
      steps: [
        'Keep Holdfast open, with the screen on.',
        'Press volume up or down three times quickly, then stop.',
        'Your phone vibrates and the screen turns dark. You have 5 seconds to cancel.',
      ],
    },
  ],
  limits: [
    'Holdfast only sees the volume change. It misses volume up at full volume, and volume down at silent.',
    'Four or more presses, or holding a button, count as changing the volume. If there’s no vibration, wait a second and try again.',
    'Your phone’s own volume buttons count too, so changing the volume by three steps starts an SOS. Play and pause don’t count.',
    'It stops when the screen locks or you switch apps. A Bluetooth button doesn’t.',
  ],
};

const BUTTON_INTERRUPTIONS: Record<DevicePlatform, string> = {
  ios: 'If you swipe Holdfast closed or turn off Bluetooth in Settings, it stops until you next open Holdfast.',
  android:
    'It needs Holdfast’s ongoing notification. After a restart or Force stop, it stops until you next open Holdfast.',
};

export function getTriggerGuide(
  name: GuideName,
  { platform, osMajorVersion }: Pick<DeviceService, 'platform' | 'osMajorVersion'>,
): TriggerGuide {
  if (name === 'earphone') {
    return EARPHONE_GUIDE;
  }
  const guides =
    platform === 'ios' ? getIosGuides(osMajorVersion) : getAndroidGuides(osMajorVersion);
  return { ...guides[name], limits: [...guides[name].limits, ...EXTERNAL_TRIGGER_LIMITS] };
}

export function listButtonLimits(platform: DevicePlatform): string[] {
  return [
    'The button must be near this phone, usually within about 10 metres.',
    BUTTON_INTERRUPTIONS[platform],
    ...EXTERNAL_TRIGGER_LIMITS,
  ];
}
