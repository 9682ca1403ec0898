import { describe, expect, it } from 'vitest';
import type { Session } from '../../src/auth/schemas.js';
import { anonymousApi, createApiClient } from '../support/api-client.js';
import { advanceClock, HOUR_MS, MINUTE_MS, runDueJobs } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { smtp } from '../support/server.js';
import { createUser, PASSWORD } from '../support/users.js';

const NEW_PASSWORD = 'a brand new password';

function requestReset(email: string) {
  return anonymousApi.post('/auth/reset', { email });
}

async function receiveCode(email: string) {
  await requestReset(email);
  await runDueJobs();
  const [code = ''] = smtp.takeEmails()[0]?.text.match(/\b\d{6}\b/) ?? [];
  expect(code).toHaveLength(6);
  return code;
}

function confirmReset(email: string, code: string, password = NEW_PASSWORD) {
  return anonymousApi.post<Session>('/auth/reset/confirm', { email, code, password });
}

function createWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

describe('reset request', () => {
  it('emails the account', async () => {
    await createUser({ email: 'maya@example.com' });

    await requestReset('Maya@example.com');
    await runDueJobs();

    expect(smtp.takeEmails()).toMatchObject([
      { to: 'maya@example.com', subject: 'Your Holdfast reset code' },
    ]);
  });

  it('sends nothing to an unknown address', async () => {
    await requestReset('nobody@example.com');
    await runDueJobs();

    expect(smtp.takeEmails()).toEqual([]);
  });

  it.each(['maya@example.com', 'nobody@example.com'])('allows 5 an hour for %s', async email => {
    await createUser({ email: 'maya@example.com' });

    const responses = await sendConcurrently(8, () => requestReset(email));

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 3 });
  });

  it('leaves the user signed in', async () => {
    const user = await createUser();

    await receiveCode(user.email);

    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });
});

describe('reset confirmation', () => {
  it('signs the user in', async () => {
    const user = await createUser();

    const response = await confirmReset(user.email, await receiveCode(user.email));

    const profile = await createApiClient(response.body.token).get('/me');
    expect(profile.body).toMatchObject({ id: user.id });
  });

  it('replaces the password', async () => {
    const { email } = await createUser();

    await confirmReset(email, await receiveCode(email));

    const oldSignIn = await anonymousApi.post('/auth/login', { email, password: PASSWORD });
    const newSignIn = await anonymousApi.post('/auth/login', { email, password: NEW_PASSWORD });
    expect([oldSignIn.status, newSignIn.status]).toEqual([401, 200]);
  });

  it('revokes the other tokens', async () => {
    const user = await createUser();

    await confirmReset(user.email, await receiveCode(user.email));

    expect(await user.api.get('/me')).toMatchObject({ status: 401 });
  });

  it('answers an unknown account like a wrong code', async () => {
    const { email } = await createUser();
    const wrongCode = createWrongCode(await receiveCode(email));

    const { status, text } = await confirmReset(email, wrongCode);

    expect(status).toBe(400);
    expect(await confirmReset('nobody@example.com', wrongCode)).toMatchObject({ status, text });
  });

  it('allows 10 wrong codes a day, and a new code does not reset the count', async () => {
    const { email } = await createUser();
    const wrongCode = createWrongCode(await receiveCode(email));

    const responses = await sendConcurrently(12, () => confirmReset(email, wrongCode));
    await advanceClock(23 * HOUR_MS);

    expect(countStatuses(responses)).toEqual({ 400: 10, 429: 2 });
    expect(await confirmReset(email, await receiveCode(email))).toMatchObject({ status: 429 });
  });
});

describe('reset code', () => {
  it('is accepted with spaces', async () => {
    const { email } = await createUser();
    const code = await receiveCode(email);

    const response = await confirmReset(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.status).toBe(200);
  });

  it('must have 6 digits', async () => {
    const response = await confirmReset('maya@example.com', '12345');

    expect(response.body).toMatchObject({
      fieldErrors: { code: 'Enter the 6-digit code from the email.' },
    });
  });

  it.each([
    [15 * MINUTE_MS - 1, 200],
    [15 * MINUTE_MS, 400],
  ])('used after %i ms gets a %i', async (ageMs, status) => {
    const { email } = await createUser();
    const code = await receiveCode(email);

    await advanceClock(ageMs);

    expect(await confirmReset(email, code)).toMatchObject({ status });
  });

  it('works once, also in concurrent requests', async () => {
    const { email } = await createUser();
    const code = await receiveCode(email);

    const responses = await sendConcurrently(2, () => confirmReset(email, code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 400: 1 });
  });

  it('is not used up by a password that is too short', async () => {
    const { email } = await createUser();
    const code = await receiveCode(email);

    await confirmReset(email, code, 'short');

    expect(await confirmReset(email, code)).toMatchObject({ status: 200 });
  });

  it('does not work for another account', async () => {
    const user = await createUser();
    const otherUser = await createUser();

    const response = await confirmReset(otherUser.email, await receiveCode(user.email));

    expect(response.body).toMatchObject({ code: 'invalid_code' });
  });

  it('is revoked by a password change', async () => {
    const user = await createUser();
    const code = await receiveCode(user.email);

    await user.api.put('/me/password', { password: PASSWORD, newPassword: 'another password' });

    expect(await confirmReset(user.email, code)).toMatchObject({ body: { code: 'invalid_code' } });
  });
});
