import { createEmitter } from '../../src/services/createEmitter';
import type {
  ExtensionContext,
  ExtensionReason,
  ExtensionService,
  SavedAlert,
  SosRequest,
} from '../../src/services/extensions/ExtensionService';

export interface FakeExtensions extends ExtensionService {
  getSharedContext: () => ExtensionContext | null;
  /** Simulates an iOS intent or widget. An alert with the same `id` is replaced. */
  saveAlert: (alert: Pick<SavedAlert, 'id' | 'reason'> & Partial<SavedAlert>) => void;
  /** Simulates Android's widget, tile or shortcut. Resolves when the app's handler does. */
  runTriggerHandler: (reason: ExtensionReason) => Promise<void>;
  /** Simulates a link or a share. Without a listener, the request waits for one. */
  emitSosRequest: (request: SosRequest) => void;
}

export function createFakeExtensions(): FakeExtensions {
  const savedAlerts = new Map<string, SavedAlert>();
  const savedAlertChanges = createEmitter();
  const sosRequests = createEmitter<SosRequest>();
  let sharedContext: ExtensionContext | null = null;
  let triggerHandler: ((reason: ExtensionReason) => Promise<void>) | undefined;
  let pendingRequest: SosRequest | undefined;

  function deliverPendingRequest(): void {
    const request = pendingRequest;
    if (request && sosRequests.hasListeners()) {
      pendingRequest = undefined;
      sosRequests.emit(request);
    }
  }

  return {
    shareContext: context => {
      sharedContext = context;
      return Promise.resolve();
    },
    clearContext: () => {
      sharedContext = null;
      savedAlerts.clear();
      return Promise.resolve();
    },
    listSavedAlerts: () =>
      Promise.resolve([...savedAlerts.values()].sort((a, b) => a.triggeredAt - b.triggeredAt)),
    removeSavedAlert: ({ id, confirmedId, cancelledAt }) => {
      const latest = savedAlerts.get(id);
      if (latest?.confirmedId === confirmedId && latest.cancelledAt === cancelledAt) {
        savedAlerts.delete(id);
      }
      return Promise.resolve();
    },
    onSavedAlertsChange: savedAlertChanges.subscribe,
    registerTriggerHandler: handler => {
      triggerHandler = handler;
    },
    onSosRequest: listener => {
      void Promise.resolve().then(deliverPendingRequest);
      return sosRequests.subscribe(listener);
    },
    getSharedContext: () => sharedContext,
    saveAlert: alert => {
      savedAlerts.set(alert.id, {
        triggeredAt: Date.now(),
        location: sharedContext?.lastFix ?? null,
        message: null,
        confirmedId: null,
        cancelledAt: null,
        ...alert,
      });
      savedAlertChanges.emit();
    },
    runTriggerHandler: reason =>
      triggerHandler?.(reason) ??
      Promise.reject(new Error('registerTriggerHandler was not called')),
    emitSosRequest: request => {
      pendingRequest = request;
      deliverPendingRequest();
    },
  };
}
