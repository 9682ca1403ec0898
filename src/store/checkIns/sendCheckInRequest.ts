import type { CheckInRequest } from '../outbox/OutboxEntry';
import type { AppThunk } from '../types';

export function sendCheckInRequest(_request: CheckInRequest): AppThunk {
  return () => Promise.resolve();
}
