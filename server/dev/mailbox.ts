import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import MailDev from 'maildev';
import { StartupError } from '../src/startup-error.js';

/** Always loopback, because the mailbox has no authentication. */
const HOST = '127.0.0.1';
const WEB_PORT = Number(process.env.MAILBOX_WEB_PORT ?? 1080);
const SMTP_PORT = Number(process.env.MAILBOX_SMTP_PORT ?? 1025);

export const MAILBOX_WEB_URL = `http://localhost:${WEB_PORT}`;
export const MAILBOX_SMTP_URL = `smtp://${HOST}:${SMTP_PORT}`;

/** maildev reports a port in use as an uncaught exception. */
async function checkPortIsFree(port: number, settingName: string): Promise<void> {
  const server = createServer();
  await once(server.listen(port, HOST), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot listen on ${HOST}:${port} (${error.code}). Change ${settingName}.`,
    );
  });
  await once(server.close(), 'close');
}

/** Starts maildev, which shows everything that the dev server sends until the process ends. */
export async function startMailbox(): Promise<void> {
  await checkPortIsFree(WEB_PORT, 'MAILBOX_WEB_PORT');
  await checkPortIsFree(SMTP_PORT, 'MAILBOX_SMTP_PORT');
  const mailDirectory = mkdtempSync(path.join(tmpdir(), 'holdfast-mailbox-'));
  process.once('exit', () => rmSync(mailDirectory, { recursive: true, force: true }));
  const maildev = new MailDev({
    ip: HOST,
    smtp: SMTP_PORT,
    web: WEB_PORT,
    mailDirectory,
    silent: true,
  });
  await maildev.listen();
}
