import type { MessageGateway } from './message-gateway.js';
import { SendError } from './send-error.js';

function createMissingAdapter(settingName: string): () => Promise<never> {
  return () => Promise.reject(new SendError('not_available', `${settingName} is not set`));
}

export function createConfiguredGateway(): MessageGateway {
  return {
    sendText: createMissingAdapter('KANNEL_URL'),
    placeCall: createMissingAdapter('SIP_HOST'),
  };
}
