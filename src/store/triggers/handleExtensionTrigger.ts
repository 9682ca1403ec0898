import type { ExtensionReason } from '../../services/extensions/ExtensionService';
import type { AppThunk } from '../types';

export function handleExtensionTrigger(_reason: ExtensionReason): AppThunk {
  return () => Promise.resolve();
}
