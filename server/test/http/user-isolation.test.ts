import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { listDatabaseRows } from '../support/database-rows.js';
import { ROUTES, sendRouteRequest } from '../support/openapi-routes.js';
import { createPopulatedUser, PRIVATE_LOCATION, PRIVATE_TEXT } from '../support/populated-user.js';
import { createContact, createUser } from '../support/users.js';

/** The other user has a contact, so that no request of theirs is refused for lack of one. */
async function createOtherUser() {
  const user = await createUser();
  await createContact(user, { receivesCheckIn: true });
  return user;
}

it.each(ROUTES.filter(route => !route.isPublic))(
  '$name neither reads nor changes another user’s data',
  async route => {
    const owner = await createPopulatedUser();
    const ownerRows = await listDatabaseRows();
    const privateValues = [
      PRIVATE_TEXT,
      `${PRIVATE_LOCATION.lat}`,
      ...Object.values(owner.idByResource),
    ];
    const { token } = await createOtherUser();

    const id = owner.idByResource[route.resource] ?? randomUUID();
    const response = await sendRouteRequest(route, { token, id });

    expect(response.status).toBeOneOf(route.hasId ? [404] : [200, 201, 204, 400, 404]);
    expect(privateValues.filter(value => response.text.includes(value))).toEqual([]);
    expect(await listDatabaseRows()).toEqual(expect.arrayContaining(ownerRows));
  },
);

it('does not cancel another user’s timer', async () => {
  const owner = await createPopulatedUser();
  const otherUser = await createOtherUser();

  await otherUser.api.put(`/timers/${owner.idByResource.timers}`, { state: 'cancelled' });

  expect(await owner.api.get('/timers')).toMatchObject({ body: [{ state: 'running' }] });
});

it('does not end another user’s alert through a timer with its id', async () => {
  const owner = await createPopulatedUser();
  const otherUser = await createOtherUser();

  await otherUser.api.put(`/timers/${owner.alertId}`, { state: 'cancelled' });

  expect(await owner.api.get(`/alerts/${owner.alertId}`)).toMatchObject({
    body: { resolvedAt: null },
  });
});

it('does not end another user’s alert through a posted resolution', async () => {
  const owner = await createPopulatedUser();
  const otherUser = await createOtherUser();

  await otherUser.api.post('/alerts', { id: owner.alertId, reason: 'button', resolution: 'safe' });

  expect(await owner.api.get(`/alerts/${owner.alertId}`)).toMatchObject({
    body: { resolvedAt: null },
  });
});

it('does not delete another user’s history', async () => {
  const owner = await createPopulatedUser();
  await owner.api.post(`/alerts/${owner.alertId}/safe`);
  const otherUser = await createOtherUser();

  await otherUser.api.delete(`/alerts/${owner.alertId}`);
  await otherUser.api.delete('/alerts');

  expect(await owner.api.get(`/alerts/${owner.alertId}`)).toMatchObject({ status: 200 });
});
