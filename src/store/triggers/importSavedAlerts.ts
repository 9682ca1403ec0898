import { ignoreApiError } from '../../api/ApiError';
import type { SavedAlert, SharedFix } from '../../services/extensions/ExtensionService';
import type { LocationFix } from '../../services/location/LocationService';
import { refreshAlert } from '../alerts/syncAlerts';
import { triggerAlert } from '../alerts/triggerAlert';
import { recordFix } from '../location/locationThunks';
import type { Ending, OutboxRequest } from '../outbox/OutboxEntry';
import { selectOutboxEntries } from '../outbox/outboxSlice';
import { saveOutbox } from '../outbox/outboxStorage';
import { submitRequest } from '../outbox/outboxThunks';
import type { AppThunk } from '../types';

function convertFix({ capturedAt, ...position }: SharedFix): LocationFix {
  return { ...position, timestampMs: capturedAt };
}

function createCancelRequest(alert: SavedAlert, pressedAtMs: number): OutboxRequest {
  const ending: Ending = { resolution: 'cancelled', pressedAtMs };
  if (alert.confirmedId !== null) {
    // Under `confirmedId`, the late Cancel of a duplicate would stop the first alert without a PIN.
    return { type: 'ending', id: alert.id, ending };
  }
  return {
    type: 'alert',
    id: alert.id,
    reason: alert.reason,
    triggeredAtMs: alert.triggeredAt,
    ending,
  };
}

/** Idempotent, because an alert is listed again each time the extension changes it. */
function importSavedAlert(alert: SavedAlert): AppThunk {
  return async (dispatch, getState, { services }) => {
    const { id, reason, triggeredAt, location, message, confirmedId, cancelledAt } = alert;
    if (cancelledAt !== null) {
      await dispatch(submitRequest(createCancelRequest(alert, cancelledAt)));
    } else if (confirmedId !== null) {
      await dispatch(refreshAlert(confirmedId));
    } else if (!(id in getState().alerts.byId)) {
      dispatch(recordFix(location && convertFix(location)));
      await dispatch(
        triggerAlert(reason, { id, triggeredAtMs: triggeredAt, message: message ?? undefined }),
      );
    }
    // A concurrent import may have queued the alert without having written the outbox yet.
    const isOutboxSaved = await dispatch(saveOutbox());
    const isQueued = selectOutboxEntries(getState()).some(entry => entry.id === id);
    if (isOutboxSaved || !isQueued) {
      await services.extensions.removeSavedAlert(alert);
    }
  };
}

/** Takes over the alerts that the iOS intents and extensions raised. One that fails stays saved. */
export function importSavedAlerts(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const alerts = await services.extensions.listSavedAlerts();
    await Promise.all(alerts.map(alert => dispatch(importSavedAlert(alert)).catch(ignoreApiError)));
  };
}
