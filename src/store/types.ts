import type { Store, ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import type { TokenStore } from '../api/createTokenStore';
import type { AppServices } from '../services/AppServices';
import type { StoreState } from './createRootReducer';

export type { StoreState };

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
  StoreState,
  ThunkExtra,
  UnknownAction
>;

export type StoreDispatch = ThunkDispatch<StoreState, ThunkExtra, UnknownAction>;

export type AppStore = Omit<Store<StoreState>, 'dispatch'> & { dispatch: StoreDispatch };
