import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { createApp } from '../../src/app.js';
import { advanceClock, DAY_MS } from '../support/clock.js';
import { postReceipt } from '../support/purchases.js';
import { context } from '../support/server.js';
import { createUser } from '../support/users.js';

describe('plan in effect', () => {
  it('is free for a new account', async () => {
    const user = await createUser();

    const response = await user.api.get('/entitlement');

    expect(response.body).toEqual({
      plan: 'free',
      active: false,
      expiresAt: null,
      source: 'default',
    });
  });

  it('is free from the moment that the paid plan ends', async () => {
    const user = await createUser({
      plan: 'pass',
      planExpiresAt: new Date('2027-01-15T21:01:00Z'),
    });

    await advanceClock(60_000);

    expect(await user.api.get('/entitlement')).toMatchObject({
      body: { plan: 'free', active: false, expiresAt: '2027-01-15T21:01:00.000Z' },
    });
  });
});

describe('purchase', () => {
  it.each([
    ['monthly', '2027-02-15T21:00:00.000Z'],
    ['pass', '2027-02-15T21:00:00.000Z'],
    ['annual', '2028-01-15T21:00:00.000Z'],
  ])('grants %s until %s', async (plan, expiresAt) => {
    const response = await postReceipt(await createUser(), plan);

    expect(response.body).toEqual({ plan, active: true, expiresAt, source: 'dev-store' });
  });

  it.each([
    ['Europe/London', '2027-01-31T12:00Z', '2027-02-28T12:00Z'],
    ['Europe/London', '2028-01-31T12:00Z', '2028-02-29T12:00Z'],
    ['Australia/Sydney', '2027-01-31T08:00+11:00', '2027-02-28T08:00+11:00'],
    ['America/Los_Angeles', '2027-01-31T20:00-08:00', '2027-02-28T20:00-08:00'],
  ])('of a pass in %s at %s ends at %s', async (timeZone, purchasedAt, expiresAt) => {
    const user = await createUser({ timeZone });
    vi.setSystemTime(purchasedAt);

    const response = await postReceipt(user, 'pass');

    expect(response.body.expiresAt).toBe(new Date(expiresAt).toISOString());
  });

  it('is refused when the store does not confirm the receipt', async () => {
    const user = await createUser();

    const response = await user.api.post('/entitlement', { receipt: 'forged', plan: 'annual' });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_receipt' } });
  });

  it('is refused when the server has no verifier', async () => {
    const user = await createUser();

    const response = await supertest(
      createApp({ context, purchaseVerifier: null, isQueueStalled: () => false }),
    )
      .post('/entitlement')
      .auth(user.token, { type: 'bearer' })
      .send({ receipt: JSON.stringify({ plan: 'annual', purchasedAt: new Date() }) });

    expect(response).toMatchObject({ status: 409, body: { code: 'purchases_unavailable' } });
  });
});

describe('restored receipt', () => {
  it('does not extend the plan that it bought', async () => {
    const user = await createUser();
    await postReceipt(user, 'monthly', '2027-01-15T21:00Z');
    await advanceClock(20 * DAY_MS);

    const response = await postReceipt(user, 'monthly', '2027-01-15T21:00Z');

    expect(response.body.expiresAt).toBe('2027-02-15T21:00:00.000Z');
  });

  it('does not extend the plan after a change of time zone', async () => {
    const user = await createUser({ timeZone: 'Europe/London' });
    vi.setSystemTime('2027-02-28T21:00Z');
    await postReceipt(user, 'monthly', '2027-02-28T21:00Z');
    await user.api.patch('/me', { timeZone: 'Asia/Tokyo' });

    const response = await postReceipt(user, 'monthly', '2027-02-28T21:00Z');

    expect(response.body.expiresAt).toBe('2027-03-28T20:00:00.000Z');
  });

  it('does not shorten a longer plan', async () => {
    const user = await createUser();
    await postReceipt(user, 'annual', '2027-01-01T12:00Z');

    const response = await postReceipt(user, 'pass', '2027-01-10T12:00Z');

    expect(response.body).toMatchObject({ plan: 'annual', expiresAt: '2028-01-01T12:00:00.000Z' });
  });

  it('extends the plan when it is a renewal', async () => {
    const user = await createUser();
    await postReceipt(user, 'monthly', '2026-12-15T21:00Z');

    const response = await postReceipt(user, 'monthly', '2027-01-15T21:00Z');

    expect(response.body.expiresAt).toBe('2027-02-15T21:00:00.000Z');
  });

  it('leaves the user on the free plan when it is an expired pass', async () => {
    const response = await postReceipt(await createUser(), 'pass', '2026-12-01T12:00Z');

    expect(response.body).toMatchObject({ plan: 'free', expiresAt: '2027-01-01T12:00:00.000Z' });
  });
});
