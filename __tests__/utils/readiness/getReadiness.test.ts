import { getReadiness } from '../../../src/utils/readiness/getReadiness';
import type { ReadinessInput } from '../../../src/utils/readiness/types';
import { createContact, START_TIME } from '../../support/fixtures';

const FREE_PLAN = { plan: 'free', expiresAt: null } as const;
const BUTTON = { id: 'device-1', name: 'Keyring', isDisconnected: false, batteryPercent: 82 };

const READY_INPUT: ReadinessInput = {
  nowMs: Date.parse(START_TIME),
  platform: 'android',
  isTokenRevoked: false,
  isConnected: true,
  contacts: [createContact()],
  entitlement: { plan: 'monthly', expiresAt: '2027-01-16T21:00:00Z' },
  permissions: { location: 'granted' },
  buttons: [BUTTON],
  otherPhoneButtons: [],
  hasSentTestAlert: true,
};

it.each<[string, Partial<ReadinessInput>]>([
  ['everything works', {}],
  ['no test alert was sent', { hasSentTestAlert: false }],
  ['background location is off', { permissions: { backgroundLocation: 'blocked' } }],
  [
    'a pass ends in over 3 days',
    { entitlement: { plan: 'pass', expiresAt: '2027-01-18T21:01:00Z' } },
  ],
])('is ready when %s', (_description, overrides) => {
  expect(getReadiness({ ...READY_INPUT, ...overrides })).toMatchObject({
    isReady: true,
    title: 'Ready to send',
  });
});

it('says when alerts go by email only', () => {
  expect(getReadiness({ ...READY_INPUT, entitlement: FREE_PLAN }).title).toBe(
    'Ready to send by email only',
  );
});

it.each<[string, Partial<ReadinessInput>]>([
  ['Sign in again', { isTokenRevoked: true }],
  ['Nobody to alert yet', { contacts: [] }],
  [
    'No contact can be reached',
    { entitlement: FREE_PLAN, contacts: [createContact({ email: null })] },
  ],
  [
    'Dad can’t be reached',
    {
      entitlement: FREE_PLAN,
      contacts: [createContact(), createContact({ name: 'Dad', email: null })],
    },
  ],
  ['No connection', { isConnected: false }],
  ['Location is off', { permissions: { location: 'blocked' } }],
  ['Notifications are off', { permissions: { notifications: 'requestable' } }],
  ['Alarms and reminders are off', { permissions: { exactAlarms: 'blocked' } }],
  ['Battery optimisation is on', { permissions: { unrestrictedBattery: 'blocked' } }],
  [
    'Your pass ends 18 Jan, 21:00',
    { entitlement: { plan: 'pass', expiresAt: '2027-01-18T21:00:00Z' } },
  ],
  ['Keyring is disconnected', { buttons: [{ ...BUTTON, isDisconnected: true }] }],
  ['Keyring has a low battery', { buttons: [{ ...BUTTON, batteryPercent: 20 }] }],
  ['Keyring isn’t paired with this phone', { buttons: [], otherPhoneButtons: [BUTTON] }],
])('warns "%s"', (title, overrides) => {
  expect(getReadiness({ ...READY_INPUT, ...overrides })).toMatchObject({ isReady: false, title });
});

it.each([
  ['Sam opted out of emails.', createContact({ optedOutChannels: ['email'] })],
  ['The last text didn’t get through.', createContact({ failedChannels: ['sms'] })],
])('explains "%s"', (body, contact) => {
  expect(getReadiness({ ...READY_INPUT, contacts: [contact] })).toMatchObject({
    title: 'Sam may miss an alert',
    body,
  });
});

it.each([
  ['+447700900123', 'An SOS opens a text for you to send.'],
  [null, 'No contact has a number to text instead.'],
])('explains an offline SOS to a contact with the phone number %s', (phone, expectedBody) => {
  const contacts = [createContact({ phone })];

  expect(getReadiness({ ...READY_INPUT, isConnected: false, contacts }).body).toBe(expectedBody);
});

it.each([
  ['2027-01-14T21:09:00Z', 'Your plan ended yesterday, 21:09'],
  ['2027-01-12T20:59:00Z', '1 contact can be reached'],
])('describes a plan that ended at %s as "%s"', (expiresAt, expectedBody) => {
  const entitlement = { plan: 'free', expiresAt } as const;

  expect(getReadiness({ ...READY_INPUT, entitlement }).body).toBe(expectedBody);
});

it('names the most serious of several problems', () => {
  const permissions = { notifications: 'blocked', location: 'blocked' } as const;

  expect(getReadiness({ ...READY_INPUT, permissions }).title).toBe('Location is off');
});
