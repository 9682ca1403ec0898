import { Eta } from 'eta';
import type { Mailer } from '../src/messaging/mailer.js';
import type { MessageGateway } from '../src/messaging/message-gateway.js';

const LINK_PATTERN = /(https?:\/\/\S+)/;

/** Splitting on `LINK_PATTERN` puts the links at the odd indexes. */
const MESSAGE_TEMPLATE = `<p style="max-width: 360px; margin: 24px; padding: 14px 18px; border-radius: 20px; background: #F1F5F9; color: #0F172A; font: 16px/1.4 system-ui, sans-serif; white-space: pre-wrap; overflow-wrap: anywhere"><% it.parts.forEach((part, index) => { %><% if (index % 2 === 1) { %><a href="<%= part %>"><%= part %></a><% } else { %><%= part %><% } %><% }) %></p>`;

const eta = new Eta();

/** Shows each text and call in the mailbox, addressed to `<number>@sms.test` or `@call.test`. */
export function createMailboxGateway(mailer: Mailer): MessageGateway {
  function showMessage(to: string, subject: string, text: string): Promise<string> {
    const html = eta.renderString(MESSAGE_TEMPLATE, { parts: text.split(LINK_PATTERN) });
    return mailer.sendEmail({ to, subject, text, html, optOutUrl: null });
  }

  return {
    sendText: async ({ to, text }) => {
      const providerId = await showMessage(`${to}@sms.test`, `Text to ${to}`, text);
      return { state: 'delivered', providerId };
    },
    placeCall: async ({ to, speech }) => {
      const providerId = await showMessage(`${to}@call.test`, `Call to ${to}`, speech);
      return { state: 'delivered', providerId, isAcknowledged: false };
    },
  };
}
