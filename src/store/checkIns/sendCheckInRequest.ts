import { ignoreApiError } from '../../api/ApiError';
import * as checkInsApi from '../../api/checkInsApi';
import { createLocationInput, isFixApproximate } from '../../utils/location';
import type { CheckInRequest } from '../outbox/OutboxEntry';
import type { AppThunk } from '../types';
import { checkInReceived } from './checkInsSlice';
import { refreshSchedule } from './syncCheckIns';

export function sendCheckInRequest({ id, checkedInAtMs, fix }: CheckInRequest): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const nowMs = Date.now();
    const checkIn = await checkInsApi.createCheckIn(apiClient, {
      id,
      ageMs: Math.max(0, nowMs - checkedInAtMs),
      location: fix && {
        ...createLocationInput(fix, nowMs),
        // Time spent in the outbox doesn't make the fix less accurate for the check-in.
        isApproximate: isFixApproximate(fix, checkedInAtMs),
      },
    });
    dispatch(checkInReceived(checkIn));
    dispatch(refreshSchedule()).catch(ignoreApiError);
  };
}
