import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { createRootReducer } from './createRootReducer';
import { createSliceStorage } from './createSliceStorage';
import type { AppStore, ThunkDependencies, ThunkExtra } from './types';

export function createStore(dependencies: ThunkDependencies): {
  store: AppStore;
  rehydration: Promise<void>;
} {
  const extraArgument: ThunkExtra = { ...dependencies, flushState: () => persistor.flush() };
  const store = configureStore({
    reducer: createRootReducer(createSliceStorage(dependencies.services.storage)),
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
