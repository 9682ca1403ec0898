import type { AppThunk } from '../types';

export function requirePin(): AppThunk {
  return () => Promise.resolve();
}

export function requirePinWhileActive(): AppThunk {
  return () => Promise.resolve();
}
