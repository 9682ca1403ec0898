import type { AlertReason } from '../../api/types';
import { locateDevice } from '../location/locationThunks';
import type { AlertRequest } from '../outbox/OutboxEntry';
import { submitRequest } from '../outbox/outboxThunks';
import type { AppThunk } from '../types';
import { postNewFix } from './syncAlerts';

export type TriggerOptions = Partial<
  Pick<AlertRequest, 'id' | 'triggeredAtMs' | 'message' | 'note'>
>;

/** Queues and posts an alert without the checks of `triggerAlert`, as a duress alert needs. */
export function raiseAlert(reason: AlertReason, options: TriggerOptions = {}): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const {
      id = services.device.createUuid(),
      triggeredAtMs = Date.now(),
      message,
      note,
    } = options;
    await Promise.all([
      dispatch(locateDevice()),
      dispatch(submitRequest({ type: 'alert', id, reason, triggeredAtMs, message, note })),
    ]);
    await dispatch(postNewFix());
  };
}
