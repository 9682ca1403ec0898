import type { AppThunk } from '../types';

export function refreshTriggerDevices(): AppThunk {
  return () => Promise.resolve();
}
