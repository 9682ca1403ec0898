import { createSlice } from '@reduxjs/toolkit';

export const triggersSlice = createSlice({
  name: 'triggers',
  initialState: { devices: [] },
  reducers: {},
  selectors: { selectHasPairedButton: state => state.devices.length > 0 },
});
export const { selectHasPairedButton } = triggersSlice.selectors;
