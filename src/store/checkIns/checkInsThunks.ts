import type { AppThunk } from '../types';

export function refreshCheckIns(): AppThunk {
  return () => Promise.resolve();
}
