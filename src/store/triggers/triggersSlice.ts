import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TriggerDevice } from '../../api/types';
import { alertConfirmed } from '../alerts/trackedAlertsSlice';
import { foregroundChanged } from '../device/deviceSlice';
import type { ButtonConnection, ButtonObservation } from './PairedButton';

export type TestableTrigger = 'bluetooth' | 'earphone';

/** While it lasts, `trigger` is counted and raises no alert. */
export interface TriggerTest {
  trigger: TestableTrigger;
  endsAtMs: number;
  detectionCount: number;
}

interface TriggersState {
  /** Every button of the account, whichever phone it was paired on. */
  devices: TriggerDevice[];
  observationsById: Record<string, ButtonObservation>;
  buttonsReportedAtMs: number;
  /** The alerts triggered from outside the app since it last entered the foreground. */
  externalAlertIds: string[];
  transient: {
    connectionsById: Record<string, ButtonConnection>;
    /** Counts this phone's changes to `devices`, so that an older response can't undo one. */
    deviceRevision: number;
    test: TriggerTest | null;
  };
}

const initialState: TriggersState = {
  devices: [],
  observationsById: {},
  buttonsReportedAtMs: 0,
  externalAlertIds: [],
  transient: { connectionsById: {}, deviceRevision: 0, test: null },
};

function updateObservation(state: TriggersState, id: string, update: ButtonObservation): void {
  state.observationsById[id] = { ...state.observationsById[id], ...update };
}

export const triggersSlice = createSlice({
  name: 'triggers',
  initialState,
  reducers: {
    devicesReceived: (state, action: PayloadAction<TriggerDevice[]>) => {
      state.devices = action.payload;
    },
    deviceSaved: (state, { payload: device }: PayloadAction<TriggerDevice>) => {
      const index = state.devices.findIndex(({ id }) => id === device.id);
      state.devices[index === -1 ? state.devices.length : index] = device;
      state.transient.deviceRevision += 1;
    },
    deviceRemoved: (state, { payload: id }: PayloadAction<string>) => {
      state.devices = state.devices.filter(device => device.id !== id);
      delete state.observationsById[id];
      state.transient.deviceRevision += 1;
    },
    buttonConnected: (state, { payload }: PayloadAction<{ id: string; nowMs: number }>) => {
      updateObservation(state, payload.id, { lastSeenAtMs: payload.nowMs, hasWarned: false });
      state.transient.connectionsById[payload.id] = 'connected';
    },
    buttonDisconnected: (state, { payload }: PayloadAction<{ id: string; nowMs: number }>) => {
      if (state.transient.connectionsById[payload.id] === 'connected') {
        updateObservation(state, payload.id, { lastSeenAtMs: payload.nowMs });
      }
      state.transient.connectionsById[payload.id] = 'disconnected';
    },
    disconnectionWarningShown: (state, action: PayloadAction<string>) => {
      updateObservation(state, action.payload, { hasWarned: true });
    },
    buttonBatteryRead: (state, { payload }: PayloadAction<{ id: string; percent: number }>) => {
      updateObservation(state, payload.id, { batteryPercent: payload.percent });
    },
    buttonsReported: (state, action: PayloadAction<number>) => {
      state.buttonsReportedAtMs = action.payload;
    },
    testStarted: (state, action: PayloadAction<Omit<TriggerTest, 'detectionCount'>>) => {
      state.transient.test = { ...action.payload, detectionCount: 0 };
    },
    testTriggerDetected: state => {
      if (state.transient.test) {
        state.transient.test.detectionCount += 1;
      }
    },
    testEnded: state => {
      state.transient.test = null;
    },
    externalAlertTriggered: (state, action: PayloadAction<string>) => {
      state.externalAlertIds.push(action.payload);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(foregroundChanged, (state, { payload: isForeground }) => {
        if (isForeground) {
          state.externalAlertIds = [];
        } else {
          state.transient.test = null;
        }
      })
      .addCase(alertConfirmed, (state, { payload: { requestId, alert } }) => {
        // The server answers a duplicate trigger with the alert that is already active.
        if (alert.id !== requestId && state.externalAlertIds.includes(requestId)) {
          state.externalAlertIds.push(alert.id);
        }
      });
  },
  selectors: {
    selectTriggerDevices: state => state.devices,
    selectDeviceRevision: state => state.transient.deviceRevision,
    selectButtonsReportedAtMs: state => state.buttonsReportedAtMs,
    selectTriggerTest: state => state.transient.test,
    selectExternalAlertIds: state => state.externalAlertIds,
  },
});

export const {
  devicesReceived,
  deviceSaved,
  deviceRemoved,
  buttonConnected,
  buttonDisconnected,
  disconnectionWarningShown,
  buttonBatteryRead,
  buttonsReported,
  testStarted,
  testTriggerDetected,
  testEnded,
  externalAlertTriggered,
} = triggersSlice.actions;

export const {
  selectTriggerDevices,
  selectDeviceRevision,
  selectButtonsReportedAtMs,
  selectTriggerTest,
  selectExternalAlertIds,
} = triggersSlice.selectors;
