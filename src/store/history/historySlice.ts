import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Alert, AlertPage } from '../../api/types';
import { alertRemoved, endedAlertsRemoved } from '../alerts/trackedAlertsSlice';

interface HistoryState {
  /** Null until the first response. */
  firstPage: AlertPage | null;
  firstPageRequestedAtMs: number;
  transient: {
    laterPages: AlertPage[];
    /** Counts deletions, to detect a page that was requested before one of them. */
    revision: number;
  };
}

const initialState: HistoryState = {
  firstPage: null,
  firstPageRequestedAtMs: 0,
  transient: { laterPages: [], revision: 0 },
};

function listPages({ firstPage, transient }: HistoryState): AlertPage[] {
  return firstPage ? [firstPage, ...transient.laterPages] : [];
}

function getNextCursor(state: HistoryState): string | null {
  return listPages(state).at(-1)?.nextCursor ?? null;
}

function removeAlerts(state: HistoryState, shouldRemove: (alert: Alert) => boolean): void {
  for (const page of listPages(state)) {
    page.alerts = page.alerts.filter(alert => !shouldRemove(alert));
  }
  state.transient.revision += 1;
}

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    /** Keeps the later pages if they still follow on, so that a refresh keeps the scroll position. */
    firstPageReceived: (
      state,
      { payload }: PayloadAction<{ page: AlertPage; requestedAtMs: number }>,
    ) => {
      if (payload.page.nextCursor !== state.firstPage?.nextCursor) {
        state.transient.laterPages = [];
      }
      state.firstPage = payload.page;
      state.firstPageRequestedAtMs = payload.requestedAtMs;
    },
    /** Ignores a page that was requested twice, or before a refresh that moved the cursor. */
    laterPageReceived: (state, { payload }: PayloadAction<{ page: AlertPage; cursor: string }>) => {
      if (payload.cursor === getNextCursor(state)) {
        state.transient.laterPages.push(payload.page);
      }
    },
  },
  extraReducers: builder => {
    builder
      .addCase(alertRemoved, (state, { payload: id }) => {
        removeAlerts(state, alert => alert.id === id);
      })
      .addCase(endedAlertsRemoved, state => {
        removeAlerts(state, alert => alert.resolvedAt !== null);
        state.firstPage = {
          alerts: listPages(state).flatMap(page => page.alerts),
          nextCursor: null,
        };
        state.transient.laterPages = [];
      });
  },
  selectors: {
    selectIsHistoryLoaded: state => state.firstPage !== null,
    selectNextCursor: getNextCursor,
    selectHistoryRevision: state => state.transient.revision,
  },
});

export const { firstPageReceived, laterPageReceived } = historySlice.actions;
export const { selectIsHistoryLoaded, selectNextCursor, selectHistoryRevision } =
  historySlice.selectors;
