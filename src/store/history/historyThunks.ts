import type { AppThunk } from '../types';

export function refreshHistory(): AppThunk {
  return () => Promise.resolve();
}
