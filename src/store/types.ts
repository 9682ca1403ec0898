import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { TokenStore } from '../api/createTokenStore';
import type { AppServices } from '../services/AppServices';
import type { RootState } from './createRootReducer';

export type { RootState };

export interface ThunkDependencies {
  services: AppServices;
  apiClient: AxiosInstance;
  tokenStore: TokenStore;
}

export interface ThunkExtra extends ThunkDependencies {
  /** Resolves when the persisted slices have been written. */
  flushState: () => Promise<unknown>;
}

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
