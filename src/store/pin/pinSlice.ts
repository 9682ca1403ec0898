import { createSlice } from '@reduxjs/toolkit';

export const pinSlice = createSlice({
  name: 'pin',
  initialState: { revealedAlertIds: [] as string[] },
  reducers: {},
  selectors: { selectRevealedAlertIds: state => state.revealedAlertIds },
});
export const { selectRevealedAlertIds } = pinSlice.selectors;

/** A duress alert is hidden everywhere until the safety PIN reveals it. */
export function isAlertVisible(
  alert: { id: string; reason: string },
  revealedIds: string[],
): boolean {
  return alert.reason !== 'duress' || revealedIds.includes(alert.id);
}
