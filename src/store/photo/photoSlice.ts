import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Photo } from '../../api/types';
import { alertReceived } from '../alerts/trackedAlertsSlice';

type UploadState =
  | { status: 'idle' }
  | { status: 'uploading'; progress: number }
  | { status: 'failed'; errorMessage: string };

export interface CapturedPhoto {
  uri: string;
  takenAtMs: number;
}

/** A photo that the server doesn't have yet. */
export interface PhotoDraft extends CapturedPhoto {
  upload: UploadState;
}

interface PhotoState {
  /** The uploaded photo that goes with the next alert. */
  current: Photo | null;
  transient: { draft: PhotoDraft | null };
}

const initialState: PhotoState = { current: null, transient: { draft: null } };

export const photoSlice = createSlice({
  name: 'photo',
  initialState,
  reducers: {
    photoReceived: (state, action: PayloadAction<Photo | null>) => {
      state.current = action.payload;
    },
    photoCaptured: (state, action: PayloadAction<CapturedPhoto>) => {
      state.transient.draft = { ...action.payload, upload: { status: 'idle' } };
    },
    draftDiscarded: state => {
      state.transient.draft = null;
    },
    uploadStarted: ({ transient: { draft } }) => {
      if (draft) {
        draft.upload = { status: 'uploading', progress: 0 };
      }
    },
    uploadProgressed: ({ transient: { draft } }, action: PayloadAction<number>) => {
      // axios throttles progress events, so the last one can follow a failure.
      if (draft?.upload.status === 'uploading') {
        draft.upload.progress = action.payload;
      }
    },
    uploadFailed: ({ transient: { draft } }, action: PayloadAction<string>) => {
      if (draft) {
        draft.upload = { status: 'failed', errorMessage: action.payload };
      }
    },
    uploadSucceeded: (state, action: PayloadAction<Photo>) => {
      state.current = action.payload;
      state.transient.draft = null;
    },
  },
  extraReducers: builder => {
    builder.addCase(alertReceived, (state, { payload: { alert } }) => {
      if (alert.dispatchedAt !== null && alert.photoUrl === state.current?.url) {
        state.current = null;
      }
    });
  },
  selectors: {
    selectPhoto: state => state.current,
    selectPhotoDraft: state => state.transient.draft,
  },
});

export const {
  photoReceived,
  photoCaptured,
  draftDiscarded,
  uploadStarted,
  uploadProgressed,
  uploadFailed,
  uploadSucceeded,
} = photoSlice.actions;
export const { selectPhoto, selectPhotoDraft } = photoSlice.selectors;
