import type { AppThunk } from '../types';

export function refreshTimer(): AppThunk {
  return () => Promise.resolve();
}
