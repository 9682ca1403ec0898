import { createSlice } from '@reduxjs/toolkit';

export const timerSlice = createSlice({
  name: 'timer',
  initialState: { isRunning: false },
  reducers: {},
  selectors: { selectIsTimerRunning: state => state.isRunning },
});
export const { selectIsTimerRunning } = timerSlice.selectors;
