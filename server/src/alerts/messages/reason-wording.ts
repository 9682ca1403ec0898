import type { AlertReason } from '../../db/schema.generated.js';

interface ReasonWording {
  tone: 'danger' | 'warning' | 'info';
  label: string;
  /** Follows the user's name. */
  headline: string;
  /** Replaces `headline` in a repeated SOS and in a location update. */
  repeatHeadline: string;
  /** Follows the headline in a subject line or a text. */
  subjectSuffix: string;
  /** Precedes "at" and the time. */
  trigger: string;
}

const SOS_WORDING = {
  tone: 'danger',
  label: 'SOS',
  headline: 'needs help',
  repeatHeadline: 'still needs help',
  subjectSuffix: ' (SOS)',
} as const;

export const WORDING_BY_REASON: Record<AlertReason, ReasonWording> = {
  button: { ...SOS_WORDING, trigger: 'Pressed the SOS button' },
  voice: { ...SOS_WORDING, trigger: 'Asked their phone to send an SOS' },
  earphone: { ...SOS_WORDING, trigger: 'Sent a discreet SOS with their earphones' },
  bluetooth: { ...SOS_WORDING, trigger: 'Pressed their Bluetooth SOS button' },
  widget: { ...SOS_WORDING, trigger: 'Pressed the SOS shortcut on their phone' },
  message_ext: { ...SOS_WORDING, trigger: 'Sent an SOS from a messaging app' },
  timer: { ...SOS_WORDING, trigger: 'Their safety timer ran out' },
  duress: {
    ...SOS_WORDING,
    label: 'Silent SOS',
    headline: 'may be in danger',
    repeatHeadline: 'may still be in danger',
    trigger: 'Entered a PIN that secretly asks for help',
  },
  missed_checkin: {
    tone: 'warning',
    label: 'Missed check-in',
    headline: 'missed a check-in',
    repeatHeadline: 'still hasn’t checked in',
    subjectSuffix: '',
    trigger: 'Their check-in became overdue',
  },
  test: {
    tone: 'info',
    label: 'Test',
    headline: 'sent a test alert',
    repeatHeadline: 'sent a test alert',
    subjectSuffix: ' (TEST)',
    trigger: 'Started this test',
  },
};
