import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/es/stateReconciler/autoMergeLevel2';
import { rootReducer, type RootState } from './rootReducer';
import type { AppStore, ThunkDependencies, ThunkExtra } from './types';

/** The outbox has its own storage key, because a trigger must be able to await its write. */
const UNPERSISTED_SLICES: (keyof RootState)[] = ['device', 'navigation', 'outbox'];

/** A slice keeps what must not outlive the process under the key `transient`. */
const omitTransientState = createTransform((slice: object) => ({ ...slice, transient: undefined }));

export function createStore(dependencies: ThunkDependencies): {
  store: AppStore;
  rehydration: Promise<void>;
} {
  const reducer = persistReducer<RootState>(
    {
      key: 'state',
      version: 1,
      storage: dependencies.services.storage,
      blacklist: UNPERSISTED_SLICES,
      transforms: [omitTransientState],
      stateReconciler: autoMergeLevel2,
      // With a timeout, a slow read would be replaced by the initial state.
      timeout: 0,
    },
    rootReducer,
  );
  const extraArgument: ThunkExtra = { ...dependencies, flushState: () => persistor.flush() };
  const store = configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware().middleware),
  });
  const persistor = persistStore(store);
  const rehydration = new Promise<void>(resolve => {
    persistor.subscribe(() => persistor.getState().bootstrapped && resolve());
  });
  return { store, rehydration };
}
