import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxEntry, OutboxRequest, Refusal } from './OutboxEntry';

interface OutboxState {
  entries: OutboxEntry[];
}

const initialState: OutboxState = { entries: [] };

function removeEntry(state: OutboxState, { entryId }: OutboxEntry): void {
  state.entries = state.entries.filter(entry => entry.entryId !== entryId);
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    outboxRestored: (_state, action: PayloadAction<OutboxEntry[]>) => ({ entries: action.payload }),
    /** Replaces the entry with the same `type` and `id`. */
    entryQueued: {
      prepare: (request: OutboxRequest) => ({ payload: { ...request, entryId: nanoid() } }),
      reducer: (state, { payload: entry }: PayloadAction<OutboxEntry>) => {
        const otherEntries = state.entries.filter(
          ({ type, id }) => type !== entry.type || id !== entry.id,
        );
        state.entries = [...otherEntries, entry];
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
  selectors: { selectOutboxEntries: state => state.entries },
});

export const { outboxRestored, entryQueued, entryConfirmed, entryRefused } = outboxSlice.actions;
export const { selectOutboxEntries } = outboxSlice.selectors;
