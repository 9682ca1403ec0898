import type { TimerRequest } from '../outbox/OutboxEntry';
import type { AppThunk } from '../types';

export function sendTimerRequest(_request: TimerRequest): AppThunk {
  return () => Promise.resolve();
}
