import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertReason } from '../../api/types';
import { getRemainingLockoutMs } from './pinLockout';
import type { PinRecord } from './pinRecord';

/** Holds no PIN, because this slice is stored outside the keychain. */
interface PinState {
  /** `disabled` looks like `none`, but keeps a duress alert hidden. */
  status: 'unknown' | 'none' | 'enabled' | 'disabled';
  /** On the phone's clock, for display only: `submitPin` enforces the lockout by uptime. */
  lockedUntilMs: number;
  revealedAlertIds: string[];
  transient: { isPromptOpen: boolean; hasDuressPin: boolean };
}

type PinSummary = Pick<PinState, 'status' | 'lockedUntilMs'> & { hasDuressPin: boolean };

type RevealedAlertIds = string[] | 'all';

const initialState: PinState = {
  status: 'unknown',
  lockedUntilMs: 0,
  revealedAlertIds: [],
  transient: { isPromptOpen: false, hasDuressPin: false },
};

function summarizeRecord(record: PinRecord | null, uptimeMs: number): PinSummary {
  if (record === null) {
    return { status: 'none', lockedUntilMs: 0, hasDuressPin: false };
  }
  const lockoutMs = getRemainingLockoutMs(record, uptimeMs);
  return {
    status: record.isEnabled ? 'enabled' : 'disabled',
    lockedUntilMs: lockoutMs > 0 ? Date.now() + lockoutMs : 0,
    hasDuressPin: record.duressPins.length > 0,
  };
}

export const pinSlice = createSlice({
  name: 'pin',
  initialState,
  reducers: {
    pinRecordChanged: {
      prepare: (record: PinRecord | null, uptimeMs: number) => ({
        payload: summarizeRecord(record, uptimeMs),
      }),
      reducer: (state, { payload }: PayloadAction<PinSummary>) => {
        state.status = payload.status;
        state.lockedUntilMs = payload.lockedUntilMs;
        state.transient.hasDuressPin = payload.hasDuressPin;
      },
    },
    alertsRevealed: (state, action: PayloadAction<string[]>) => {
      state.revealedAlertIds = [...new Set([...state.revealedAlertIds, ...action.payload])];
    },
    pinPromptOpened: state => {
      state.transient.isPromptOpen = true;
    },
    pinPromptClosed: (state, _action: PayloadAction<{ isAccepted: boolean }>) => {
      state.transient.isPromptOpen = false;
    },
  },
  selectors: {
    selectPinStatus: state => state.status,
    selectIsPinEnabled: state => state.status === 'enabled',
    selectLockedUntilMs: state => state.lockedUntilMs,
    selectIsPinPromptOpen: state => state.transient.isPromptOpen,
    /** A phone without a PIN hides nothing, so a replacement phone can end a duress alert. */
    selectRevealedAlertIds: (state): RevealedAlertIds =>
      state.status === 'none' ? 'all' : state.revealedAlertIds,
  },
});

export const { pinRecordChanged, alertsRevealed, pinPromptOpened, pinPromptClosed } =
  pinSlice.actions;
export const {
  selectPinStatus,
  selectIsPinEnabled,
  selectLockedUntilMs,
  selectIsPinPromptOpen,
  selectRevealedAlertIds,
} = pinSlice.selectors;

/** A duress alert is hidden everywhere until the safety PIN reveals it. */
export function isAlertVisible(
  alert: { id: string; reason: AlertReason },
  revealedIds: RevealedAlertIds,
): boolean {
  return alert.reason !== 'duress' || revealedIds === 'all' || revealedIds.includes(alert.id);
}
