import { selectUser } from '../session/sessionSlice';
import type { AppThunk } from '../types';
import { parsePinRecord, type PinRecord } from './pinRecord';
import { pinRecordChanged } from './pinSlice';

/** Returns the signed-in user's record. The keychain can outlive a sign-out or a reinstall. */
export function loadPinRecord(): AppThunk<Promise<PinRecord | null>> {
  return async (dispatch, getState, { services }) => {
    const json = await services.keychain.readSecret('pins');
    const storedRecord = json === null ? null : parsePinRecord(json);
    const record = storedRecord?.userId === selectUser(getState())?.id ? storedRecord : null;
    dispatch(pinRecordChanged(record, services.device.getUptimeMs()));
    return record;
  };
}

export function savePinRecord(record: PinRecord | null): AppThunk {
  return async (dispatch, _getState, { services: { device, keychain } }) => {
    await (record
      ? keychain.writeSecret('pins', JSON.stringify(record))
      : keychain.deleteSecret('pins'));
    dispatch(pinRecordChanged(record, device.getUptimeMs()));
  };
}
