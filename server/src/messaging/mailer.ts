import { createTransport, type SendMailOptions } from 'nodemailer';
import { z } from 'zod';
import { SendError } from './send-error.js';

/** For each step of a send. It also closes a pooled connection that has been idle this long. */
export const SMTP_TIMEOUT_MS = 10_000;
/** For a whole send, so that a server that answers each step slowly cannot hold a worker. */
const SEND_TIMEOUT_MS = 30_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The one-click opt-out address. Every email to a contact has one. */
  optOutUrl: string | null;
}

export interface Mailer {
  /** Resolves with the message id once the SMTP server accepts. Rejects with a `SendError`. */
  sendEmail: (email: Email) => Promise<string>;
  close: () => void;
}

interface MailerOptions {
  smtpUrl: string;
  from: string;
  maxConnections: number;
}

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), response: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

/**
 * Replies to RCPT TO that refuse the sender, not the recipient: authentication required (530),
 * a policy refusal (5.7.x), a bad sender address (5.1.7, 5.1.8) and relaying denied.
 */
const SENDER_REFUSAL_PATTERN = /^530|^\d{3}[ -]5\.(7\.\d+|1\.[78])\b|relay(ing)? (not|denied)/i;

/**
 * Only a 5xx reply about this recipient or this message is permanent. A refused login or sender
 * is a fault that the operator can correct while the alert is active.
 */
function classifySmtpError(error: unknown): SendError {
  const { code, command, response = '', responseCode = 0 } = smtpErrorSchema.parse(error);
  // `response` stays out of the message, because servers quote the recipient's address in it.
  const message = `SMTP send failed: code=${code} command=${command} responseCode=${responseCode}`;
  if (responseCode >= 500 && command === 'RCPT TO' && !SENDER_REFUSAL_PATTERN.test(response)) {
    return new SendError('address_rejected', message);
  }
  if (responseCode >= 500 && command === 'DATA') {
    return new SendError('undelivered', message);
  }
  return new SendError('provider_unavailable', message);
}

function createOptOutHeaders(optOutUrl: string | null): Record<string, string> {
  return optOutUrl === null
    ? {}
    : {
        'List-Unsubscribe': `<${optOutUrl}>`,
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
}

export function createMailOptions(from: string, email: Email): SendMailOptions {
  const { to, subject, text, html, optOutUrl } = email;
  return { from, to, subject, text, html, headers: createOptOutHeaders(optOutUrl) };
}

export function createMailer({ smtpUrl, from, maxConnections }: MailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    // The caller retries. The pool's own retry could start after the alert has ended.
    maxRequeues: 0,
    // Without this, a server that offers no STARTTLS receives the password in plain text.
    requireTLS: new URL(smtpUrl).password !== '',
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendEmail: async email => {
      // `AbortSignal.timeout` cannot be cleared, so it would fire after every finished send too.
      const controller = new AbortController();
      const timeout = setTimeout(() => controller.abort(), SEND_TIMEOUT_MS);
      try {
        const { messageId } = await transport.sendMail({
          ...createMailOptions(from, email),
          signal: controller.signal,
        });
        return messageId;
      } catch (error) {
        throw classifySmtpError(error);
      } finally {
        clearTimeout(timeout);
      }
    },
    close: () => transport.close(),
  };
}
