import { expect, it } from 'vitest';
import type { TriggerDevice } from '../../src/trigger-devices/schemas.js';
import { advanceClock } from '../support/clock.js';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { createUser, type TestUser } from '../support/users.js';

function pairButton(user: TestUser, fields: object = {}) {
  return user.api.post<TriggerDevice>('/trigger-devices', {
    name: 'Key ring',
    bleId: 'C4:7C:8D:6A:12:34',
    ...fields,
  });
}

it('lists a paired button', async () => {
  const user = await createUser();
  const { body: button } = await pairButton(user, { batteryPercent: 80 });

  const response = await user.api.get('/trigger-devices');

  expect(response.body).toEqual([
    {
      id: button.id,
      name: 'Key ring',
      bleId: 'C4:7C:8D:6A:12:34',
      batteryPercent: 80,
      lastSeen: '2027-01-15T21:00:00.000Z',
    },
  ]);
});

it('updates a button that is paired again', async () => {
  const user = await createUser();
  const { body: button } = await pairButton(user);
  await advanceClock(60_000);

  await pairButton(user, { name: 'Pendant' });

  expect(await user.api.get('/trigger-devices')).toMatchObject({
    body: [{ id: button.id, name: 'Pendant', lastSeen: '2027-01-15T21:01:00.000Z' }],
  });
});

it('renames a button without changing when it was last seen', async () => {
  const user = await createUser();
  const { body: button } = await pairButton(user, { batteryPercent: 80 });
  await advanceClock(60_000);

  const response = await user.api.patch(`/trigger-devices/${button.id}`, { name: 'Pendant' });

  expect(response.body).toEqual({ ...button, name: 'Pendant' });
});

it('records that a button was seen, with its battery level', async () => {
  const user = await createUser();
  const { body: button } = await pairButton(user);
  await advanceClock(60_000);

  const response = await user.api.patch(`/trigger-devices/${button.id}`, {
    isSeen: true,
    batteryPercent: 15,
  });

  expect(response.body).toMatchObject({ batteryPercent: 15, lastSeen: '2027-01-15T21:01:00.000Z' });
});

it('removes a button', async () => {
  const user = await createUser();
  const { body: button } = await pairButton(user);

  await user.api.delete(`/trigger-devices/${button.id}`);

  expect(await user.api.get('/trigger-devices')).toMatchObject({ body: [] });
});

it('allows 10 buttons, also in concurrent requests', async () => {
  const user = await createUser();

  const responses = await sendConcurrently(12, index => pairButton(user, { bleId: `id-${index}` }));

  expect(countStatuses(responses)).toEqual({ 201: 10, 409: 2 });
});

it('pairs a known button again at the limit', async () => {
  const user = await createUser();
  await sendConcurrently(10, index => pairButton(user, { bleId: `id-${index}` }));

  expect(await pairButton(user, { bleId: 'id-0' })).toMatchObject({ status: 201 });
});
