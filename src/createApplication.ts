import { createApiClient } from './api/createApiClient';
import { createTokenStore } from './api/createTokenStore';
import type { AppServices } from './services/AppServices';
import { createStore } from './store/createStore';
import { handleNotificationEvent } from './store/navigation/handleNotificationEvent';
import { restoreOutbox } from './store/outbox/outboxStorage';
import { resumeSession } from './store/session/sessionThunks';
import { startWatchers } from './store/startWatchers';
import { handleExtensionTrigger } from './store/triggers/handleExtensionTrigger';
import type { AppStore, ThunkDependencies } from './store/types';

export interface Application extends ThunkDependencies {
  store: AppStore;
  /** Resolves once the stored state is loaded. It waits for no request. */
  startup: Promise<void>;
}

/** Builds and starts everything but the screens. Each entry point calls it once, as it loads. */
export function createApplication(services: AppServices): Application {
  const tokenStore = createTokenStore(services.keychain);
  const dependencies = {
    services,
    tokenStore,
    apiClient: createApiClient(services.apiUrl, tokenStore),
  };
  const { store, rehydration } = createStore(dependencies);

  const startup = rehydration.then(async () => {
    await store.dispatch(restoreOutbox());
    startWatchers(store, dependencies);
  });

  // These events can launch the process, so their handlers are registered before any await.
  services.extensions.registerTriggerHandler(async reason => {
    await startup;
    await store.dispatch(resumeSession());
    await store.dispatch(handleExtensionTrigger(reason));
  });
  services.notifications.onNotificationEvent(async event => {
    await startup;
    await store.dispatch(handleNotificationEvent(event));
  });

  return { ...dependencies, store, startup };
}
