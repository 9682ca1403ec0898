import type { ReactElement } from 'react';
import { formatClockTime, formatDayAndTime } from '../../utils/time';
import { Banner } from '../common';
import { useNextDueTime } from './useNextDueTime';

/** Says when the next check-in is due, and from when one counts for it. */
export function DueTimeBanner(): ReactElement | null {
  const { dueTime, nowMs } = useNextDueTime();
  if (dueTime?.status !== 'awaited') {
    return null;
  }
  const { windowOpensAtMs, dueAtMs, alertsAtMs } = dueTime;

  if (alertsAtMs !== null && nowMs >= dueAtMs) {
    const time = formatClockTime(alertsAtMs);
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="notification-important"
        title="Please check in now"
        body={
          nowMs < alertsAtMs
            ? `If you don’t, your contacts will be alerted at ${time}.`
            : `Your contacts were probably alerted at ${time}.`
        }
      />
    );
  }
  return (
    <Banner
      icon="event"
      title={`Next due ${formatDayAndTime(dueAtMs, nowMs)}`}
      body={
        nowMs < windowOpensAtMs
          ? `You can do it early, from ${formatClockTime(windowOpensAtMs)}.`
          : 'You can do it now.'
      }
    />
  );
}
