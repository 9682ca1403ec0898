import { createSelector } from '@reduxjs/toolkit';
import type { CheckIn } from '../../api/types';
import { createDueTime, findNextDueTime } from '../../utils/checkIns/checkInDueTimes';
import { canReceiveCheckIns } from '../../utils/contacts/contactChannels';
import { selectAreContactsLoaded, selectContacts } from '../contacts/contactsSlice';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import type { StoreState } from '../types';
import { selectClockOffsetMs, selectConfirmedCheckIn, selectSchedule } from './checkInsSlice';

export interface LastCheckIn {
  /** On the phone's clock. */
  checkedInAtMs: number;
  state: CheckIn['state'];
  /** False while it is queued on the phone rather than on the server. */
  isConfirmed: boolean;
}

/** The time of the latest check-in in the outbox. */
export function selectQueuedAtMs(state: StoreState): number | undefined {
  return selectOutboxEntries(state)
    .filter(entry => entry.type === 'checkIn')
    .at(-1)?.checkedInAtMs;
}

export const selectLastCheckIn = createSelector(
  [selectConfirmedCheckIn, selectQueuedAtMs, selectClockOffsetMs],
  (confirmed, queuedAtMs, clockOffsetMs): LastCheckIn | null => {
    if (queuedAtMs !== undefined) {
      return { checkedInAtMs: queuedAtMs, state: 'queued', isConfirmed: false };
    }
    return (
      confirmed && {
        checkedInAtMs: Date.parse(confirmed.checkedInAt) + clockOffsetMs,
        state: confirmed.state,
        isConfirmed: true,
      }
    );
  },
);

export const selectDueTimes = createSelector(
  [selectSchedule, selectConfirmedCheckIn, selectQueuedAtMs, selectClockOffsetMs],
  (schedule, confirmed, queuedAtMs, clockOffsetMs) =>
    (schedule?.upcoming ?? []).map(entry =>
      createDueTime(entry, { clockOffsetMs, confirmedAt: confirmed?.checkedInAt, queuedAtMs }),
    ),
);

/** The server raises a missed check-in alert then, whether or not this phone hears of it. */
export function selectHasGracePeriodEnded(state: StoreState, nowMs: number): boolean {
  return nowMs >= (findNextDueTime(selectDueTimes(state), nowMs)?.alertsAtMs ?? Infinity);
}

export const selectCheckInContacts = createSelector([selectContacts], contacts =>
  contacts.filter(canReceiveCheckIns),
);

export function selectHasNoCheckInContacts(state: StoreState): boolean {
  return selectAreContactsLoaded(state) && selectCheckInContacts(state).length === 0;
}
