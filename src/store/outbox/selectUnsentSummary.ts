import { formatList } from '../../utils/text';
import { isAlertVisible, selectRevealedAlertIds } from '../pin/pinSlice';
import type { StoreState } from '../types';
import type { OutboxEntry } from './OutboxEntry';
import { selectOutboxEntries } from './outboxSlice';

function getEntryNoun(entry: OutboxEntry): string {
  switch (entry.type) {
    case 'alert':
      return entry.ending ? 'alert cancellation' : 'SOS';
    case 'ending':
      return 'all-clear';
    case 'timer':
      return entry.state === 'cancelled' ? 'timer cancellation' : 'timer';
    case 'checkIn':
      return 'check-in';
  }
}

/** Returns, for example, `Your SOS is waiting to be sent`, or null if nothing visible is waiting. */
export function selectUnsentSummary(state: StoreState): string | null {
  const entries = selectOutboxEntries(state).filter(
    entry => entry.type !== 'alert' || isAlertVisible(entry, selectRevealedAlertIds(state)),
  );
  const nouns = [...new Set(entries.map(getEntryNoun))];
  if (nouns.length === 0) {
    return null;
  }
  return `Your ${formatList(nouns)} ${nouns.length === 1 ? 'is' : 'are'} waiting to be sent`;
}
