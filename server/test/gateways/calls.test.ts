import { spawnSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { SipTrunk } from '../../src/messaging/sip/baresip-config.js';
import type { CallTimeouts } from '../../src/messaging/sip/run-call.js';
import { createSipAdapter, DEFAULT_CALL_TIMEOUTS } from '../../src/messaging/sip/sip-adapter.js';
import { createTemporaryDirectory, POLL_OPTIONS } from '../operations/support/programs.js';
import {
  ANSWER,
  HANG_UP,
  pauseFor,
  pressKey,
  RECEIVE_CANCEL,
  RECEIVE_HANG_UP,
  RECEIVE_INVITE,
  refuseCall,
  requireDigest,
  RING,
  RING_WITH_EARLY_MEDIA,
  SEND_TRYING,
} from './support/sipp-steps.js';
import { startSipp } from './support/sipp.js';

const CALL = {
  to: '+447700900123',
  speech: 'Maya Lindqvist needs help. Press 1 if you’re responding.',
};
const ONE_WORD_CALL = { ...CALL, speech: 'Maya' };

function createAdapter(
  host: string,
  trunk: Partial<SipTrunk> = {},
  timeouts: Partial<CallTimeouts> = {},
) {
  return createSipAdapter(
    { host, from: '+442079460000', localAddress: '127.0.0.1', ...trunk },
    { ...DEFAULT_CALL_TIMEOUTS, ...timeouts },
  );
}

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('an answered call', () => {
  it('goes to the contact from the configured number', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, HANG_UP]);

    await createAdapter(sipp.host)(CALL);

    await sipp.exited;
    const messages = await sipp.readMessages();
    expect(messages).toContain(`INVITE sip:+447700900123@${sipp.host} SIP/2.0`);
    expect(messages).toContain('From: <sip:+442079460000@127.0.0.1');
  });

  it('is not acknowledged when voicemail listens to the end', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);

    const result = await createAdapter(sipp.host)(ONE_WORD_CALL);

    expect(result).toEqual({ state: 'delivered', providerId: null, isAcknowledged: false });
    expect(await sipp.exited).toMatchObject({ exitCode: 0 });
  });

  it('plays the speech three times', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);

    await createAdapter(sipp.host)(ONE_WORD_CALL);

    expect(sipp.audio.getUtteranceCount()).toBe(3);
  });

  it('plays the speech from its start after early media', async () => {
    const sipp = await startSipp([
      RECEIVE_INVITE,
      RING_WITH_EARLY_MEDIA,
      pauseFor(2500),
      ANSWER,
      RECEIVE_HANG_UP,
    ]);

    await createAdapter(sipp.host)(ONE_WORD_CALL);

    expect(sipp.audio.getUtteranceCount()).toBeGreaterThan(3);
  });

  it('stays audible when the text holds the mute command of espeak-ng', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);

    await createAdapter(sipp.host)({ ...CALL, speech: '\u00010A Maya' });

    expect(sipp.audio.getUtteranceCount()).toBe(3);
  });

  it('is ended at the duration limit', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);

    await createAdapter(sipp.host, {}, { durationMs: 500 })(CALL);

    expect(await sipp.exited).toMatchObject({ exitCode: 0 });
    expect(sipp.audio.getUtteranceCount()).toBeLessThan(3);
  });
});

describe('a key press', () => {
  it.each([
    ['1', true],
    ['2', false],
  ])('of %s, sent as SIP INFO, gives isAcknowledged %s', async (key, isAcknowledged) => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, pressKey(key), HANG_UP]);

    const result = await createAdapter(sipp.host)(CALL);

    expect(result).toMatchObject({ state: 'delivered', isAcknowledged });
  });

  it('sent as an RTP event is reported while the call goes on', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, ANSWER, RECEIVE_HANG_UP]);
    let utteranceCountAtKey = Infinity;
    const result = createAdapter(sipp.host)(ONE_WORD_CALL, () => {
      utteranceCountAtKey = sipp.audio.getUtteranceCount();
    });
    await expect.poll(sipp.audio.getUtteranceCount, POLL_OPTIONS).toBeGreaterThan(0);

    sipp.audio.sendKey1();

    expect(await result).toMatchObject({ isAcknowledged: true });
    expect(sipp.audio.getUtteranceCount()).toBeGreaterThan(utteranceCountAtKey);
  });
});

describe('digest authentication', () => {
  const steps = [RECEIVE_INVITE, requireDigest('holdfast', 'p@ss;w0rd #1'), ANSWER, HANG_UP];

  it('succeeds with a password that holds punctuation', async () => {
    const sipp = await startSipp(steps);
    const placeCall = createAdapter(sipp.host, { username: 'holdfast', password: 'p@ss;w0rd #1' });

    await expect(placeCall(CALL)).resolves.toMatchObject({ state: 'delivered' });
  });

  it('fails temporarily with a wrong password', async () => {
    const sipp = await startSipp(steps);
    const placeCall = createAdapter(sipp.host, { username: 'holdfast', password: 'wrong' });

    await expect(placeCall(CALL)).rejects.toMatchObject({
      code: 'provider_unavailable',
      message: 'SIP call failed: statusCode=403 hasRung=false',
    });
  });
});

describe('an unanswered call', () => {
  it.each([
    ['486 Busy Here', 'busy'],
    ['603 Decline', 'call_rejected'],
    ['480 Temporarily Unavailable', 'no_answer'],
    ['404 Not Found', 'address_rejected'],
    ['503 Service Unavailable', 'provider_unavailable'],
  ])('refused with %s fails as %s', async (status, code) => {
    const sipp = await startSipp([RECEIVE_INVITE, SEND_TRYING, refuseCall(status)]);

    await expect(createAdapter(sipp.host)(CALL)).rejects.toMatchObject({ code });
  });

  it('is cancelled at the answer timeout', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, RING, RECEIVE_CANCEL]);
    const placeCall = createAdapter(sipp.host, {}, { answerMs: 500 });

    await expect(placeCall(CALL)).rejects.toMatchObject({ code: 'no_answer' });
    expect(await sipp.exited).toMatchObject({ exitCode: 0 });
  });

  it('fails temporarily when the trunk does not respond', async () => {
    const sipp = await startSipp([RECEIVE_INVITE, pauseFor(60_000)]);
    const placeCall = createAdapter(sipp.host, {}, { responseMs: 1000 });

    await expect(placeCall(CALL)).rejects.toMatchObject({ code: 'provider_unavailable' });
  });
});

it('gives concurrent calls their own results', async () => {
  const sipps = [
    await startSipp([RECEIVE_INVITE, RING, ANSWER, pauseFor(500), pressKey('1'), HANG_UP]),
    await startSipp([RECEIVE_INVITE, RING, ANSWER, pauseFor(1000), HANG_UP]),
  ];

  const results = await Promise.all(sipps.map(sipp => createAdapter(sipp.host)(CALL)));

  expect(results).toMatchObject([{ isAcknowledged: true }, { isAcknowledged: false }]);
});

it.each([
  ['answered', [RECEIVE_INVITE, ANSWER, HANG_UP]],
  ['busy', [RECEIVE_INVITE, refuseCall('486 Busy Here')]],
  ['timed out', [RECEIVE_INVITE, pauseFor(60_000)]],
])('leaves no process or file after a call that was %s', async (_name, steps) => {
  const sipp = await startSipp(steps);
  const directory = await createTemporaryDirectory();
  vi.stubEnv('TMPDIR', directory);

  await Promise.allSettled([createAdapter(sipp.host, {}, { responseMs: 2000 })(CALL)]);

  expect(await readdir(directory)).toEqual([]);
  expect(spawnSync('pgrep', ['-f', directory], { encoding: 'utf8' }).stdout).toBe('');
});
