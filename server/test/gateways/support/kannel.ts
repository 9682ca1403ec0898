import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, vi } from 'vitest';
import {
  createTemporaryDirectory,
  findFreePort,
  POLL_OPTIONS,
  startProgram,
} from '../../operations/support/programs.js';

export const KANNEL_FROM = '+447700900000';
export const KANNEL_PASSWORD = 'sendsms-password';
export const KANNEL_CALLBACK_SECRET = '0123456789abcdef0123456789abcdef';
const KANNEL_ADMIN_PASSWORD = 'admin-password';

const EXAMPLE_CONFIG_URL = new URL('../../../examples/kannel.conf', import.meta.url);

/** Starts Kannel with the example configuration, on free ports and with a fake carrier link. */
export async function startKannel(callbackUrl: string, fixedSendPort?: number) {
  const directory = await createTemporaryDirectory();
  const adminPort = await findFreePort();
  const smsboxPort = await findFreePort();
  const sendPort = fixedSendPort ?? (await findFreePort());
  const carrierPort = await findFreePort();

  const configPath = path.join(directory, 'kannel.conf');
  const config = (await readFile(EXAMPLE_CONFIG_URL, 'utf8'))
    .replace('= 13000', `= ${adminPort}`)
    .replace('= 13001', `= ${smsboxPort}`)
    .replace('= 13013', `= ${sendPort}`)
    .replace('http://127.0.0.1:3000', callbackUrl)
    .replace('${KANNEL_ADMIN_PASSWORD}', KANNEL_ADMIN_PASSWORD)
    .replace('${KANNEL_PASSWORD}', KANNEL_PASSWORD)
    .replace('${KANNEL_CALLBACK_SECRET}', KANNEL_CALLBACK_SECRET)
    .replace(/\/(etc|var\/log|var\/spool)\/kannel/g, directory);
  await writeFile(configPath, config);
  await writeFile(
    path.join(directory, 'carrier.conf'),
    `\ngroup = smsc\nsmsc = fake\nsmsc-id = carrier\nour-host = 127.0.0.1\nport = ${carrierPort}\n`,
  );
  await mkdir(path.join(directory, 'store'));
  await mkdir(path.join(directory, 'reports'));

  const waitForStatus = (text: string) =>
    vi.waitFor(async () => {
      const response = await fetch(
        `http://127.0.0.1:${adminPort}/status.txt?password=${KANNEL_ADMIN_PASSWORD}`,
      );
      expect(await response.text()).toContain(text);
    }, POLL_OPTIONS);
  startProgram('/usr/sbin/bearerbox', ['-v', '2', configPath]);
  await waitForStatus('carrier');
  startProgram('/usr/sbin/smsbox', ['-v', '2', configPath]);
  await waitForStatus('smsbox:');

  return { sendUrl: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`, carrierPort };
}
