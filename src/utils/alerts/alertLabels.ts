import type { AlertReason } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconLabel } from '../labels';

export interface StatusLabel {
  label: string;
  tone: Tone;
}

export const ALERT_REASON_LABELS: Record<AlertReason, IconLabel & StatusLabel> = {
  button: { label: 'SOS button', icon: 'touch-app', tone: 'danger' },
  timer: { label: 'Timer ran out', icon: 'timer', tone: 'info' },
  voice: { label: 'Voice assistant', icon: 'mic', tone: 'info' },
  earphone: { label: 'Earphone button', icon: 'headphones', tone: 'info' },
  bluetooth: { label: 'Bluetooth button', icon: 'bluetooth', tone: 'info' },
  widget: { label: 'Widget', icon: 'widgets', tone: 'info' },
  message_ext: { label: 'Messages', icon: 'chat', tone: 'info' },
  missed_checkin: { label: 'Missed check-in', icon: 'notification-important', tone: 'warning' },
  test: { label: 'Test alert', icon: 'send', tone: 'neutral' },
  duress: { label: 'Duress PIN', icon: 'lock', tone: 'danger' },
};
