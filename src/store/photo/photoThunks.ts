import { ApiError, isNotFoundError } from '../../api/ApiError';
import * as photosApi from '../../api/photosApi';
import { requirePinWhileActive } from '../pin/requirePin';
import type { AppThunk } from '../types';
import {
  photoReceived,
  selectPhoto,
  uploadFailed,
  uploadProgressed,
  uploadStarted,
  uploadSucceeded,
  type CapturedPhoto,
} from './photoSlice';

const COMPRESSION_ERROR_MESSAGE = 'This photo couldn’t be prepared. Take it again.';

export function refreshPhoto(): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const previous = selectPhoto(getState());
    const photo = await photosApi.getPhoto(apiClient);
    // An upload or a removal that finished meanwhile is newer than this response.
    if (selectPhoto(getState()) === previous) {
      dispatch(photoReceived(photo));
    }
  };
}

/** Stores a failure with the draft instead of rejecting, since the upload outlives the screen. */
export function uploadPhoto({ uri, takenAtMs }: CapturedPhoto): AppThunk {
  return async (dispatch, _getState, { apiClient, services }) => {
    await dispatch(requirePinWhileActive());
    dispatch(uploadStarted());
    try {
      const photo = await photosApi.uploadPhoto(apiClient, {
        photo: await services.photos.compressPhoto(uri),
        ageMs: Date.now() - takenAtMs,
        onProgress: progress => dispatch(uploadProgressed(progress)),
      });
      dispatch(uploadSucceeded(photo));
    } catch (error) {
      dispatch(uploadFailed(error instanceof ApiError ? error.message : COMPRESSION_ERROR_MESSAGE));
    }
  };
}

export function removePhoto(id: string): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await dispatch(requirePinWhileActive());
    try {
      await photosApi.deletePhoto(apiClient, id);
      dispatch(photoReceived(null));
    } catch (error) {
      // An alert has used the photo, or another phone has replaced it.
      if (isNotFoundError(error)) {
        await dispatch(refreshPhoto());
      }
      throw error;
    }
  };
}

/** Resolves with a data URI, so that the private photo stays out of the system's image cache. */
export function downloadPhoto(path: string): AppThunk<Promise<string>> {
  return (_dispatch, _getState, { apiClient }) => photosApi.downloadPhoto(apiClient, path);
}
