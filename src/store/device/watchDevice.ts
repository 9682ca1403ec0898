import type { AppStore, ThunkDependencies } from '../types';
import { connectionChanged, foregroundChanged } from './deviceSlice';
import { refreshPermissions } from './permissionThunks';

/** Mirrors the foreground state, the connection and the permissions in the store. */
export function watchDevice(store: AppStore, { services }: ThunkDependencies): void {
  function handleForegroundChange(isForeground: boolean): void {
    store.dispatch(foregroundChanged(isForeground));
    void store.dispatch(refreshPermissions());
  }

  handleForegroundChange(services.appState.isForeground());
  services.appState.onForegroundChange(handleForegroundChange);
  services.network.onConnectionChange(isConnected =>
    store.dispatch(connectionChanged(isConnected)),
  );
}
