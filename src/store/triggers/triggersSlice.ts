import { createSlice } from '@reduxjs/toolkit';
import type { ButtonReadiness } from '../../utils/readiness/types';

export const triggersSlice = createSlice({
  name: 'triggers',
  initialState: { devices: [] as ButtonReadiness[] },
  reducers: {},
  selectors: {
    selectHasPairedButton: state => state.devices.length > 0,
    selectPairedButtons: state => state.devices,
  },
});
export const { selectHasPairedButton, selectPairedButtons } = triggersSlice.selectors;
