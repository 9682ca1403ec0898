import type { CheckIn } from '../../api/types';
import type { Tone } from '../../theme';
import type { IconLabel } from '../../utils/labels';

export const CHECK_IN_STATE_LABELS: Record<CheckIn['state'], IconLabel & { tone: Tone }> = {
  queued: { label: 'Waiting', icon: 'schedule', tone: 'neutral' },
  sent: { label: 'Sent', icon: 'mark-email-read', tone: 'success' },
  failed: { label: 'Not sent', icon: 'error', tone: 'danger' },
};
