import type { Unsubscribe } from '../Unsubscribe';

export const PUSH_TOPICS = ['alerts', 'contacts', 'entitlement', 'timers'] as const;

export type PushTopic = (typeof PUSH_TOPICS)[number];

/** Names the data that changed on the server, and carries none of it. */
export interface PushMessage {
  topic: PushTopic;
}

export interface PushService {
  registerDevice: () => Promise<void>;
  onMessage: (listener: (message: PushMessage) => void) => Unsubscribe;
}
