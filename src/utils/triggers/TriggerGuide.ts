import type { IconName } from '../../components/common';
import type { AppStackParamList } from '../../navigation/types';

export type GuideName = AppStackParamList['TriggerGuide']['trigger'];

export type LockedSupport = 'yes' | 'usually' | 'no';

/** One way to use a trigger, such as the widget or the Quick Settings tile. */
export interface TriggerMethod {
  title: string;
  worksWhileLocked: LockedSupport;
  steps: string[];
}

export interface TriggerGuide {
  title: string;
  icon: IconName;
  summary: string;
  /** What to say, for the voice assistant. */
  phrase?: string;
  /** The trigger depends on something that some phones with this OS version lack. */
  isLimited?: boolean;
  /** The SOS is sent from a screen of the app, so it needs no notification or background work. */
  isForegroundOnly?: boolean;
  methods: TriggerMethod[];
  limits: string[];
}

export type PlatformGuides = Record<Exclude<GuideName, 'earphone'>, TriggerGuide>;
