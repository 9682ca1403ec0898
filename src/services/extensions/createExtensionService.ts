import type { AppRegistry } from 'react-native';
import type { Spec as AppGroupModule } from '../specs/NativeAppGroupIOS';
import type { Spec as SosRequestsModule } from '../specs/NativeSosRequests';
import type { ExtensionReason, ExtensionService } from './ExtensionService';
import { parseSosRequest } from './parseSosRequest';
import { listSavedAlerts, removeSavedAlert } from './savedAlerts';

/** The Headless JS task that SosTriggerService.kt starts. */
export const TRIGGER_TASK_NAME = 'SosTrigger';

export interface ExtensionModules {
  /** Null on Android, where every trigger runs JavaScript and nothing needs sharing. */
  appGroup: AppGroupModule | null;
  sosRequests: SosRequestsModule;
  appRegistry: Pick<typeof AppRegistry, 'registerHeadlessTask'>;
}

export function createExtensionService(modules: ExtensionModules): ExtensionService {
  const { appGroup, sosRequests, appRegistry } = modules;

  return {
    async shareContext(context) {
      await appGroup?.writeContext(JSON.stringify(context));
    },

    async clearContext() {
      await appGroup?.removeAllFiles();
    },

    async listSavedAlerts() {
      return appGroup ? listSavedAlerts(appGroup) : [];
    },

    async removeSavedAlert(alert) {
      if (appGroup) {
        await removeSavedAlert(appGroup, alert);
      }
    },

    onSavedAlertsChange(listener) {
      const subscription = appGroup?.onAlertSaved(listener);
      return () => subscription?.remove();
    },

    registerTriggerHandler(handler) {
      const runTask = (data: { reason: ExtensionReason }): Promise<void> => handler(data.reason);
      appRegistry.registerHeadlessTask(TRIGGER_TASK_NAME, () => runTask);
    },

    onSosRequest(listener) {
      async function deliverPendingRequest(): Promise<void> {
        const request = await sosRequests.takePendingRequest();
        if (request) {
          listener(parseSosRequest(request));
        }
      }

      const subscription = sosRequests.onRequestReceived(deliverPendingRequest);
      void deliverPendingRequest();
      return () => subscription.remove();
    },
  };
}
