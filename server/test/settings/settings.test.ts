import { expect, it } from 'vitest';
import { createUser } from '../support/users.js';

it('starts with the defaults', async () => {
  const user = await createUser();

  const response = await user.api.get('/settings');

  expect(response.body).toEqual({
    message: '',
    mode: 'simultaneous',
    sequentialWaitSec: 120,
    autodial: false,
    includePhoto: true,
    liveUpdates: true,
    updateIntervalMin: 5,
  });
});

it('keeps the fields that an update omits', async () => {
  const user = await createUser();
  await user.api.patch('/settings', { message: 'Walking home, please call' });

  const response = await user.api.patch('/settings', { mode: 'sequential' });

  expect(response.body).toMatchObject({ message: 'Walking home, please call', mode: 'sequential' });
});

it('accepts an empty update', async () => {
  const user = await createUser();

  expect(await user.api.patch('/settings', {})).toMatchObject({ status: 200 });
});

it('accepts a message of 300 code points', async () => {
  const user = await createUser();
  const message = `${'ж'.repeat(299)}🆘`;

  expect(await user.api.patch('/settings', { message })).toMatchObject({ body: { message } });
});

it('refuses a message of 301 characters', async () => {
  const user = await createUser();

  const response = await user.api.patch('/settings', { message: 'a'.repeat(301) });

  expect(response.body.fieldErrors).toEqual({ message: 'Use 300 characters or fewer.' });
});

it.each([
  ['sequentialWaitSec', 59, 'Choose a wait between 1 and 10 minutes.'],
  ['sequentialWaitSec', 601, 'Choose a wait between 1 and 10 minutes.'],
  ['updateIntervalMin', 0, 'Choose a time between 1 and 60 minutes.'],
  ['updateIntervalMin', 2.5, 'Choose a time between 1 and 60 minutes.'],
])('refuses a %s of %d', async (field, value, message) => {
  const user = await createUser();

  const response = await user.api.patch('/settings', { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: message } } });
});
