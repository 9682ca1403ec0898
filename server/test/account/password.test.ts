import { describe, expect, it } from 'vitest';
import { createSession } from '../../src/http/sessions.js';
import { anonymousApi, createApiClient } from '../support/api-client.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { db } from '../support/server.js';
import { createUser, PASSWORD, type TestUser } from '../support/users.js';

const NEW_PASSWORD = 'a brand new password';

function changePassword(user: TestUser, password: string, newPassword = NEW_PASSWORD) {
  return user.api.put('/me/password', { password, newPassword });
}

function postPasswordCheck(user: TestUser, password: string) {
  return user.api.post('/me/password/verify', { password });
}

describe('password change', () => {
  it('replaces the password', async () => {
    const user = await createUser();

    await changePassword(user, PASSWORD);

    expect(await postPasswordCheck(user, PASSWORD)).toMatchObject({ status: 403 });
    expect(await postPasswordCheck(user, NEW_PASSWORD)).toMatchObject({ status: 204 });
  });

  it('signs out only the other devices', async () => {
    const user = await createUser();
    const otherDevice = createApiClient(await createSession(db, user.id));

    await changePassword(user, PASSWORD);

    expect(await otherDevice.get('/me')).toMatchObject({ status: 401 });
    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });

  it('needs the current password', async () => {
    const response = await changePassword(await createUser(), 'wrong password');

    expect(response).toMatchObject({
      status: 403,
      body: { code: 'wrong_password', fieldErrors: { password: 'That password isn’t right.' } },
    });
  });

  it('refuses a new password that is too short', async () => {
    const response = await changePassword(await createUser(), PASSWORD, 'short');

    expect(response.body.fieldErrors).toEqual({ newPassword: 'Use at least 8 characters.' });
  });

  it('applies one of two concurrent changes', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(2, index =>
      changePassword(user, PASSWORD, `new password ${index}`),
    );

    expect(countStatuses(responses)).toEqual({ 204: 1, 403: 1 });
  });
});

describe('wrong password limit', () => {
  it('allows 10 failures, also when they are concurrent', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(15, () => postPasswordCheck(user, 'wrong password'));

    expect(countStatuses(responses)).toEqual({ 403: 10, 429: 5 });
  });

  it('is shared by every route that takes the password', async () => {
    const user = await createUser();

    await sendConcurrently(10, () => postPasswordCheck(user, 'wrong password'));

    expect(await changePassword(user, PASSWORD)).toMatchObject({ status: 429 });
    expect(await user.api.delete('/me', { password: PASSWORD })).toMatchObject({ status: 429 });
  });

  it('does not stop the owner from signing in on another phone', async () => {
    const user = await createUser();
    await sendConcurrently(10, () => postPasswordCheck(user, 'wrong password'));

    const response = await anonymousApi.post('/auth/login', {
      email: user.email,
      password: PASSWORD,
    });

    expect(response.status).toBe(200);
  });
});

describe('signing out of other devices', () => {
  it('revokes every token except that of the request', async () => {
    const user = await createUser();
    const otherDevice = createApiClient(await createSession(db, user.id));

    await user.api.delete('/me/other-sessions');

    expect(await otherDevice.get('/me')).toMatchObject({ status: 401 });
    expect(await user.api.get('/me')).toMatchObject({ status: 200 });
  });
});
