import { createEmitter } from '../../src/services/createEmitter';
import type { PushMessage, PushService } from '../../src/services/push/PushService';

export interface FakePush extends PushService {
  emitMessage: (message: PushMessage) => void;
  isRegistered: () => boolean;
}

export function createFakePush(): FakePush {
  const messages = createEmitter<PushMessage>();
  let isRegistered = false;
  return {
    registerDevice: () => {
      isRegistered = true;
      return Promise.resolve();
    },
    onMessage: messages.subscribe,
    emitMessage: messages.emit,
    isRegistered: () => isRegistered,
  };
}
