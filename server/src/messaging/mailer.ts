import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { SendError } from './send-error.js';

const SMTP_TIMEOUT_MS = 10_000;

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

export interface MailerOptions {
  smtpUrl: string;
  from: string;
  maxConnections: number;
}

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

/**
 * Only a 5xx reply about this recipient or this message is permanent. A refused login or sender
 * is a fault that the operator can correct while the alert is active.
 */
function classifySmtpError(error: unknown): SendError {
  const { code, command, responseCode = 0 } = smtpErrorSchema.parse(error);
  const message = `SMTP send failed: code=${code} command=${command} responseCode=${responseCode}`;
  if (responseCode >= 500 && command === 'RCPT TO') {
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

export function createMailer({ smtpUrl, from, maxConnections }: MailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    pool: true,
    maxConnections,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    sendEmail: async ({ to, subject, text, html, optOutUrl }) => {
      try {
        const headers = createOptOutHeaders(optOutUrl);
        const { messageId } = await transport.sendMail({ from, to, subject, text, html, headers });
        return messageId;
      } catch (error) {
        throw classifySmtpError(error);
      }
    },
    close: () => transport.close(),
  };
}
