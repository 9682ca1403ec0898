import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, OutboxRequest, Refusal } from './OutboxEntry';

interface OutboxState {
  entries: OutboxEntry[];
  /** The stored entries couldn't be read yet, so they must not be overwritten. */
  hasReadFailed: boolean;
}

const initialState: OutboxState = { entries: [], hasReadFailed: false };

function removeEntry(state: OutboxState, { entryId }: OutboxEntry): void {
  state.entries = state.entries.filter(entry => entry.entryId !== entryId);
}

/** Replaces the entry with the same `type` and `id`. */
export function insertEntry(entries: OutboxEntry[], entry: OutboxEntry): OutboxEntry[] {
  return [...entries.filter(({ type, id }) => type !== entry.type || id !== entry.id), entry];
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (_state, action: PayloadAction<OutboxEntry[]>) => ({
      entries: action.payload,
      hasReadFailed: false,
    }),
    outboxReadFailed: state => {
      state.hasReadFailed = true;
    },
    entryQueued: {
      prepare: (request: OutboxRequest) => ({ payload: { ...request, entryId: nanoid() } }),
      reducer: (state, { payload: entry }: PayloadAction<OutboxEntry>) => {
        state.entries = insertEntry(state.entries, entry);
      },
    },
    entryConfirmed: (state, action: PayloadAction<OutboxEntry>) => {
      removeEntry(state, action.payload);
    },
    entryRefused: (state, action: PayloadAction<{ entry: OutboxEntry; refusal: Refusal }>) => {
      if (!action.payload.refusal.isRetryable) {
        removeEntry(state, action.payload.entry);
      }
    },
  },
  selectors: {
    selectOutboxEntries: state => state.entries,
    selectHasOutboxReadFailed: state => state.hasReadFailed,
  },
});

export const { outboxRestored, outboxReadFailed, entryQueued, entryConfirmed, entryRefused } =
  outboxSlice.actions;
export const { selectOutboxEntries, selectHasOutboxReadFailed } = outboxSlice.selectors;
