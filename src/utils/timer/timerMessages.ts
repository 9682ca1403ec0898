import type { Notice } from '../../components/common';
import type { TrackedTimer } from '../../store/timer/timerSelectors';
import type { TimerNotice } from '../../store/timer/timerTransitions';
import { formatClockTime } from '../time';

/** Says what the server has confirmed, and what happens if it hears nothing more. */
export function describeRunningTimer(
  { status, alertsAtMs, isLocal }: TrackedTimer,
  { isEndingSoon, isOverdue }: { isEndingSoon?: boolean; isOverdue: boolean },
): Notice {
  const time = formatClockTime(alertsAtMs);
  if (status === 'starting') {
    return {
      tone: 'warning',
      icon: 'sync',
      title: 'Timer isn’t confirmed yet',
      body: 'It runs only on this phone until you have a connection. Keep your phone on.',
    };
  }
  if (isOverdue) {
    return {
      tone: 'warning',
      icon: 'sync',
      title: 'Your timer ran out',
      body: `Your contacts were probably alerted at ${time}. You’ll see more once Holdfast connects.`,
    };
  }
  if (status === 'extending') {
    return {
      tone: 'warning',
      icon: 'sync',
      title: 'Extra time isn’t confirmed yet',
      body: `Your contacts will still be alerted at ${time} unless you get a connection first.`,
    };
  }
  if (isEndingSoon) {
    return {
      tone: 'warning',
      icon: 'notification-important',
      title: 'Your timer is about to run out',
      body: 'If you’re safe, cancel it or add time.',
    };
  }
  return {
    tone: 'success',
    icon: 'cloud-done',
    title: 'Timer is set',
    body: isLocal
      ? 'It runs even if your phone is off or has no signal.'
      : 'It was started on another phone. You can add time or cancel it here.',
  };
}

export function describeUnconfirmedCancel(
  { status, alertsAtMs }: TrackedTimer,
  { isOverdue }: { isOverdue: boolean },
): Notice {
  const time = formatClockTime(alertsAtMs);
  // The server can have a start whose response was lost.
  const verb = status === 'starting' ? 'may' : 'will';
  return {
    tone: 'warning',
    icon: 'sync',
    title: 'Your last timer isn’t cancelled yet',
    body: isOverdue
      ? `Your contacts may have been alerted at ${time}. Any alert stops once you have a connection.`
      : `Your contacts ${verb} still be alerted at ${time} unless you get a connection first.`,
  };
}

/** Returns null unless `notice` is the final answer to a request. */
export function describeTimerNotice(notice: TimerNotice | null): Notice | null {
  if (notice?.type === 'refused') {
    return { tone: 'danger', icon: 'error', title: 'Timer didn’t start', body: notice.message };
  }
  if (notice?.type === 'lateCancel') {
    return {
      tone: 'warning',
      icon: 'warning',
      title: 'Cancelled too late',
      body: 'Your contacts were alerted before your cancel arrived. That alert is now stopped.',
    };
  }
  return null;
}
