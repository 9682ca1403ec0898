import { expect, it } from 'vitest';
import type { User } from '../../src/users/schemas.js';
import { createUser } from '../support/users.js';

it('returns the profile and nothing else', async () => {
  const user = await createUser({ email: 'maya@example.com' });

  const response = await user.api.get('/me');

  expect(response.body).toEqual({
    id: user.id,
    email: 'maya@example.com',
    name: 'Maya Lindqvist',
    phone: '+447700900001',
    countryCode: 'GB',
    emergencyNumber: '999',
    timeZone: 'Europe/London',
    homeAddress: '',
    accessNotes: '',
    medicalNotes: '',
    lastTestAlertAt: null,
    isDeletionPending: false,
    createdAt: '2027-01-15T21:00:00.000Z',
  });
});

it.each([
  ['name', ' Maya  Berg ', 'Maya Berg'],
  ['phone', '07700 900456', '+447700900456'],
  ['phone', ' ', null],
  ['countryCode', 'de', 'DE'],
  ['countryCode', 'AQ', 'AQ'],
  ['emergencyNumber', '9-1-1', '911'],
  ['emergencyNumber', '000', '000'],
  ['emergencyNumber', '+44 20 7946 0000', '+442079460000'],
  ['timeZone', 'Asia/Kolkata', 'Asia/Kolkata'],
  ['homeAddress', '12 Elm Road\r\nLondon\u0000', '12 Elm Road\nLondon'],
  ['homeAddress', 'Flat 4\v12 Elm Road\u2028London', 'Flat 4\n12 Elm Road\nLondon'],
])('stores the %s %j as %j', async (field, input, expected) => {
  const user = await createUser();

  await user.api.patch('/me', { [field]: input });

  expect(await user.api.get('/me')).toMatchObject({ body: { [field]: expected } });
});

it.each([
  ['name', '', 'Enter a name.'],
  ['phone', '123', 'Enter a phone number with 8 to 15 digits.'],
  ['countryCode', 'UK', 'We don’t recognise that country. Use a two-letter code like GB.'],
  ['emergencyNumber', 'SOS', 'Enter an emergency number with 2 to 15 digits, like 112.'],
  ['emergencyNumber', '112/999', 'Enter an emergency number with 2 to 15 digits, like 112.'],
  ['emergencyNumber', '*#06#', 'Enter an emergency number with 2 to 15 digits, like 112.'],
  ['timeZone', 'Mars/Base', 'We don’t recognise that time zone. Use a name like Europe/London.'],
  ['timeZone', '+01:00', 'We don’t recognise that time zone. Use a name like Europe/London.'],
])('refuses the %s %j', async (field, input, message) => {
  const user = await createUser();

  const response = await user.api.patch('/me', { [field]: input });

  expect(response).toMatchObject({ status: 400, body: { fieldErrors: { [field]: message } } });
});

it('keeps the fields that an update omits', async () => {
  const user = await createUser();

  const response = await user.api.patch('/me', { medicalNotes: 'Asthma' });

  expect(response.body).toMatchObject({ name: 'Maya Lindqvist', phone: '+447700900001' });
});

it('accepts an empty update', async () => {
  const user = await createUser();

  expect(await user.api.patch('/me', {})).toMatchObject({ status: 200 });
});

it('reads the phone number in the country of the same request', async () => {
  const user = await createUser({ countryCode: 'GB' });

  const response = await user.api.patch<User>('/me', { countryCode: 'US', phone: '202 555 0123' });

  expect(response.body.phone).toBe('+12025550123');
});

it('ignores fields that the user may not set', async () => {
  const user = await createUser({ email: 'maya@example.com' });

  const response = await user.api.patch<User>('/me', { name: 'Maya', email: 'eve@example.com' });

  expect(response.body.email).toBe('maya@example.com');
});
