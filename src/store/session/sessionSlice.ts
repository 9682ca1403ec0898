import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '../../api/types';

type AppStage = 'signedOut' | 'onboarding' | 'main';

interface SessionState {
  /** Null while signed out. */
  user: User | null;
  /** The server refused the token. The cached data and the outbox are kept for the next sign-in. */
  isTokenRevoked: boolean;
  needsOnboarding: boolean;
}

const initialState: SessionState = { user: null, isTokenRevoked: false, needsOnboarding: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<{ user: User; needsOnboarding: boolean }>) => ({
      ...action.payload,
      isTokenRevoked: false,
    }),
    signedOut: () => initialState,
    userReceived: (state, action: PayloadAction<User>) => {
      state.user = action.payload;
    },
    tokenRevoked: state => {
      state.isTokenRevoked = state.user !== null;
    },
    onboardingCompleted: state => {
      state.needsOnboarding = false;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectIsSignedIn: state => state.user !== null,
    selectIsTokenRevoked: state => state.isTokenRevoked,
    selectHasValidSession: state => state.user !== null && !state.isTokenRevoked,
    selectAppStage: (state): AppStage => {
      if (state.user === null) {
        return 'signedOut';
      }
      return state.needsOnboarding ? 'onboarding' : 'main';
    },
    /** The name that contacts see: the email address until the user gives a name. */
    selectDisplayName: state => state.user?.name ?? state.user?.email ?? '',
  },
});

export const { signedIn, signedOut, userReceived, tokenRevoked, onboardingCompleted } =
  sessionSlice.actions;
export const {
  selectUser,
  selectIsSignedIn,
  selectIsTokenRevoked,
  selectHasValidSession,
  selectAppStage,
  selectDisplayName,
} = sessionSlice.selectors;
