import { spawnSync } from 'node:child_process';
import type { Config } from './config.js';
import { createKannelAdapter } from './messaging/kannel/kannel-adapter.js';
import type { MessageGateway } from './messaging/message-gateway.js';
import { SendError } from './messaging/send-error.js';
import { createSipAdapter, SIP_PROGRAMS } from './messaging/sip/sip-adapter.js';
import { StartupError } from './startup-error.js';

function createMissingAdapter(settingName: string): () => Promise<never> {
  return () => Promise.reject(new SendError('not_available', `${settingName} is not set`));
}

/** Finds a missing program at start-up, not during someone's alert. */
function checkSipPrograms(): void {
  const missingPrograms = SIP_PROGRAMS.filter(program => spawnSync(program, ['-h']).error);
  if (missingPrograms.length > 0) {
    throw new StartupError(`SIP_HOST is set, but PATH lacks ${missingPrograms.join(', ')}`);
  }
}

/** A channel without an adapter fails with `not_available`. It is never reported as sent. */
export function createConfiguredGateway({
  kannel,
  sipTrunk,
}: Pick<Config, 'kannel' | 'sipTrunk'>): MessageGateway {
  if (sipTrunk !== null) {
    checkSipPrograms();
  }
  return {
    sendText: kannel === null ? createMissingAdapter('KANNEL_URL') : createKannelAdapter(kannel),
    placeCall: sipTrunk === null ? createMissingAdapter('SIP_HOST') : createSipAdapter(sipTrunk),
  };
}
