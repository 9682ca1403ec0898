import { createSlice } from '@reduxjs/toolkit';

export const regionSlice = createSlice({
  name: 'region',
  initialState: {},
  reducers: {},
  selectors: {},
});
