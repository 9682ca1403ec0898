import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import {
  createDeployment,
  signUpPaidUser,
  startProductionServer,
} from '../operations/support/production-server.js';
import {
  createTemporaryDirectory,
  findFreePort,
  POLL_OPTIONS,
} from '../operations/support/programs.js';
import { decodeUcs2, startFakeSmsc } from './support/fakesmsc.js';
import {
  KANNEL_CALLBACK_SECRET,
  KANNEL_FROM,
  KANNEL_PASSWORD,
  startKannel,
} from './support/kannel.js';
import {
  ANSWER,
  HANG_UP,
  pauseFor,
  pressKey,
  RECEIVE_HANG_UP,
  RECEIVE_INVITE,
  RING,
} from './support/sipp-steps.js';
import { startSipp } from './support/sipp.js';

const KANNEL_SETTINGS = { KANNEL_FROM, KANNEL_PASSWORD, KANNEL_CALLBACK_SECRET };
const SIP_SETTINGS = { SIP_FROM: '+442079460000', SIP_LOCAL_ADDRESS: '127.0.0.1' };
const PHONE = '+447700900123';

/** Runs the production entry with both gateways. The trunk follows `callSteps`. */
async function startWithGateways(callSteps: string[]) {
  const temporaryDirectory = await createTemporaryDirectory();
  const deployment = await createDeployment();
  const { sendUrl, carrierPort } = await startKannel(deployment.url);
  const sipp = await startSipp(callSteps);
  const server = await startProductionServer(deployment, {
    ...KANNEL_SETTINGS,
    KANNEL_URL: sendUrl,
    ...SIP_SETTINGS,
    SIP_HOST: sipp.host,
    TMPDIR: temporaryDirectory,
  });
  return { deployment, server, carrierPort, sipp, temporaryDirectory };
}

async function startServerWithCallInProgress() {
  const gateways = await startWithGateways([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);
  const user = await signUpPaidUser(gateways.deployment, { phone: PHONE, useSms: false });
  await user.sendAlert();
  await expect.poll(gateways.sipp.audio.getUtteranceCount, POLL_OPTIONS).toBeGreaterThan(0);
  return gateways;
}

function listProcessesUsing(directory: string) {
  return spawnSync('pgrep', ['-f', directory], { encoding: 'utf8' }).stdout;
}

it('shows a paid user’s text and call as delivered', async () => {
  const { deployment, carrierPort } = await startWithGateways([
    RECEIVE_INVITE,
    RING,
    ANSWER,
    pressKey('1'),
    HANG_UP,
  ]);
  await startFakeSmsc(carrierPort);
  const user = await signUpPaidUser(deployment, { phone: PHONE, email: 'sam@example.com' });

  await user.sendAlert();

  await expect
    .poll(user.getStateByChannel, POLL_OPTIONS)
    .toEqual({ sms: 'delivered', call: 'delivered', email: 'sent' });
});

it('shows key 1 as a response before the call has ended', async () => {
  const { deployment } = await startWithGateways([
    RECEIVE_INVITE,
    RING,
    ANSWER,
    pressKey('1'),
    RECEIVE_HANG_UP,
  ]);
  const user = await signUpPaidUser(deployment, { phone: PHONE, useSms: false });

  await user.sendAlert();

  await expect
    .poll(async () => (await user.getAlert()).recipients[0]?.respondedAt, POLL_OPTIONS)
    .toBeTypeOf('string');
  expect(await user.getStateByChannel()).toEqual({ call: 'queued' });
});

it('shows no response when voicemail answers', async () => {
  const { deployment } = await startWithGateways([
    RECEIVE_INVITE,
    RING,
    ANSWER,
    pauseFor(1000),
    HANG_UP,
  ]);
  const user = await signUpPaidUser(deployment, { phone: PHONE, useSms: false });

  await user.sendAlert();

  await expect.poll(user.getStateByChannel, POLL_OPTIONS).toEqual({ call: 'delivered' });
  expect((await user.getAlert()).recipients).toMatchObject([{ respondedAt: null }]);
});

it('shows a reply of 1 as a response', async () => {
  const { deployment, carrierPort } = await startWithGateways([RECEIVE_INVITE]);
  const user = await signUpPaidUser(deployment, { phone: PHONE, useCall: false });
  await user.sendAlert();
  await expect.poll(user.getStateByChannel, POLL_OPTIONS).toEqual({ sms: 'sent' });

  await startFakeSmsc(carrierPort, { from: '447700900123', body: 'text 1' });

  await expect
    .poll(async () => (await user.getAlert()).recipients[0]?.respondedAt, POLL_OPTIONS)
    .toBeTypeOf('string');
});

it('texts 299 Cyrillic letters and an emoji whole, after the name and the links', async () => {
  const { deployment, carrierPort } = await startWithGateways([RECEIVE_INVITE]);
  const carrier = await startFakeSmsc(carrierPort);
  const user = await signUpPaidUser(deployment, { phone: PHONE, useCall: false });

  await user.sendAlert({ message: `${'Ж'.repeat(299)}😨` });

  await expect
    .poll(
      () =>
        carrier
          .listParts()
          .map(part => decodeUcs2(part.body))
          .join(''),
      POLL_OPTIONS,
    )
    .toMatch(/^Maya Lindqvist .*51\.5007%2C-0\.1246.*holdfast\.example\/a\/.* Ж{299}😨$/su);
});

it('sends the email while Kannel is down, and the text once it is back', async () => {
  const deployment = await createDeployment();
  const sendPort = await findFreePort();
  const server = await startProductionServer(deployment, {
    ...KANNEL_SETTINGS,
    KANNEL_URL: `http://127.0.0.1:${sendPort}/cgi-bin/sendsms`,
  });
  const user = await signUpPaidUser(deployment, {
    phone: PHONE,
    useCall: false,
    email: 'sam@example.com',
  });
  await user.sendAlert();
  await server.waitForOutput('provider_unavailable');
  await expect.poll(user.getStateByChannel, POLL_OPTIONS).toEqual({ sms: 'queued', email: 'sent' });

  const { carrierPort } = await startKannel(deployment.url, sendPort);
  await startFakeSmsc(carrierPort);

  await expect
    .poll(user.getStateByChannel, POLL_OPTIONS)
    .toEqual({ sms: 'delivered', email: 'sent' });
});

describe.each(['SIGTERM', 'SIGKILL'] as const)('%s during a call', signal => {
  it('hangs up', async () => {
    const { server, sipp } = await startServerWithCallInProgress();

    await server.stop(signal);

    expect(await sipp.exited).toMatchObject({ exitCode: 0 });
  });

  it('leaves no process or file', async () => {
    const { server, temporaryDirectory } = await startServerWithCallInProgress();

    await server.stop(signal);

    await expect.poll(() => listProcessesUsing(temporaryDirectory), POLL_OPTIONS).toBe('');
    const fileNames = await readdir(temporaryDirectory);
    expect(fileNames.filter(name => name.startsWith('holdfast-call'))).toEqual([]);
  });
});
