import bcrypt from 'bcrypt';
import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import type { Session } from '../../src/auth/schemas.js';
import { anonymousApi, createApiClient } from '../support/api-client.js';
import { advanceClock, DAY_MS, MINUTE_MS } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { db, httpServer } from '../support/server.js';
import { createUser, PASSWORD } from '../support/users.js';

function signIn(email: string, password: string) {
  return anonymousApi.post<Session>('/auth/login', { email, password });
}

describe('sign-in', () => {
  it('returns a token for the account', async () => {
    const user = await createUser();

    const response = await signIn(user.email, PASSWORD);

    const profile = await createApiClient(response.body.token).get('/me');
    expect(profile.body).toMatchObject({ id: user.id });
  });

  it('ignores the case of the address and the spaces around it', async () => {
    await createUser({ email: 'maya@example.com' });

    const response = await signIn(' Maya@Example.com ', PASSWORD);

    expect(response.status).toBe(200);
  });

  it('accepts an accented letter in its decomposed form', async () => {
    const user = await createUser({ passwordHash: await bcrypt.hash('caf\u00E9 au lait', 4) });

    const response = await signIn(user.email, 'cafe\u0301 au lait');

    expect(response.status).toBe(200);
  });

  it.each(['wrong password', `${PASSWORD} `, `${PASSWORD}\u0000more`])(
    'refuses the password %j',
    async password => {
      const user = await createUser();

      const response = await signIn(user.email, password);

      expect(response).toMatchObject({ status: 401, body: { code: 'invalid_credentials' } });
    },
  );

  it('refuses a password that matches only in its first 72 bytes', async () => {
    const user = await createUser({ passwordHash: await bcrypt.hash('a'.repeat(72), 4) });

    const response = await signIn(user.email, 'a'.repeat(73));

    expect(response.status).toBe(401);
  });

  it('answers an unknown account like a wrong password', async () => {
    const user = await createUser();

    const { status, text } = await signIn(user.email, 'wrong password');

    expect(await signIn('nobody@example.com', PASSWORD)).toMatchObject({ status, text });
  });
});

describe('failed sign-in limit', () => {
  it('allows 10 failures, also when they are concurrent', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(25, () => signIn(user.email, 'wrong password'));

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 15 });
  });

  it('applies to an unknown account too', async () => {
    const responses = await sendConcurrently(11, () => signIn('nobody@example.com', PASSWORD));

    expect(countStatuses(responses)).toEqual({ 401: 10, 429: 1 });
  });

  it('refuses the correct password and says how long to wait', async () => {
    const user = await createUser();
    await sendConcurrently(10, () => signIn(user.email, 'wrong password'));
    await advanceClock(5 * MINUTE_MS);

    const response = await signIn(user.email, PASSWORD);

    expect(response).toMatchObject({
      status: 429,
      headers: { 'retry-after': '600' },
      body: { code: 'rate_limited', message: 'Too many wrong passwords. Try again in 10 minutes.' },
    });
  });

  it('ends after 15 minutes', async () => {
    const user = await createUser();
    await sendConcurrently(10, () => signIn(user.email, 'wrong password'));

    await advanceClock(15 * MINUTE_MS);

    expect(await signIn(user.email, PASSWORD)).toMatchObject({ status: 200 });
  });

  it('does not block another IP address', async () => {
    const user = await createUser();
    await sendConcurrently(10, () => signIn(user.email, 'wrong password'));

    const response = await supertest(httpServer)
      .post('/auth/login')
      .set('X-Forwarded-For', '203.0.113.7')
      .send({ email: user.email, password: PASSWORD });

    expect(response.status).toBe(200);
  });

  it('does not count concurrent successful sign-ins', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(50, () => signIn(user.email, PASSWORD));

    expect(countStatuses(responses)).toEqual({ 200: 50 });
  });

  it('stores neither the email address nor the IP address', async () => {
    await signIn('nobody@example.com', PASSWORD);

    const { key } = await db.selectFrom('rateLimits').select('key').executeTakeFirstOrThrow();

    expect(key).toMatch(/^[0-9a-f]{64}:[0-9a-f]{64}:failed-sign-in$/);
  });
});

describe('token', () => {
  it('does not expire with time', async () => {
    const user = await createUser();

    await advanceClock(1000 * DAY_MS);

    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });

  it('is revoked by signing out', async () => {
    const user = await createUser();

    await user.api.post('/auth/logout');

    expect(await user.api.get('/me')).toMatchObject({ status: 401 });
  });

  it('survives a sign-out on another device', async () => {
    const user = await createUser();
    const otherSession = await signIn(user.email, PASSWORD);

    await createApiClient(otherSession.body.token).post('/auth/logout');

    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });
});
