import type { Channel, Plan, SendMode } from '../api/types';
import type { IconName } from '../components/common';

export interface IconLabel {
  label: string;
  icon: IconName;
}

export const CHANNELS: Channel[] = ['sms', 'call', 'email'];

export const CHANNEL_LABELS: Record<Channel, IconLabel> = {
  sms: { label: 'Text', icon: 'sms' },
  call: { label: 'Call', icon: 'call' },
  email: { label: 'Email', icon: 'email' },
};

export const SEND_MODE_LABELS: Record<SendMode, IconLabel> = {
  simultaneous: { label: 'All at once', icon: 'groups' },
  sequential: { label: 'One by one', icon: 'format-list-numbered' },
};

export const PLAN_LABELS: Record<Plan, string> = {
  free: 'Free',
  monthly: 'Monthly',
  annual: 'Annual',
  pass: 'One-month pass',
};
