import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { Delivery } from '../../../src/api/types';
import { refreshPermissions } from '../../../src/store/device/permissionThunks';
import { sendSos, startThunk } from '../../support/alerts';
import { createAlert, createDelivery, createRecipient, START_TIME } from '../../support/fixtures';
import { pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

it('shows each channel of a contact', async () => {
  const skippedText = createDelivery({
    channel: 'sms',
    state: 'skipped',
    error: 'plan_restricted',
  });

  await renderApp({ alerts: [createAlert({ deliveries: [skippedText, createDelivery()] })] });

  expect(screen.getByLabelText('Sam Okafor. Text: skipped (plan). Email: Sent')).toBeOnTheScreen();
});

it('shows a sent channel before a skipped one', async () => {
  const deliveries = [createDelivery({ channel: 'sms', state: 'skipped' }), createDelivery()];

  await renderApp({ alerts: [createAlert({ deliveries })] });

  const labels = screen.getAllByText(/^(Sent|Skipped)$/).flatMap(label => label.children);
  expect(labels).toEqual(['Sent', 'Skipped']);
});

it('announces a result that a poll returns', async () => {
  const alert = createAlert({
    state: 'dispatching',
    deliveries: [createDelivery({ state: 'queued' })],
  });
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
  await renderApp({ alerts: [alert] });

  alert.deliveries = [createDelivery()];
  await advanceTime(2_000);

  expect(announce).toHaveBeenLastCalledWith('SOS sent. Sent to 1 of 1 contact', { queue: true });
});

it('says who is responding', async () => {
  await renderApp({
    alerts: [createAlert({ recipients: [createRecipient({ respondedAt: START_TIME })] })],
  });

  expect(screen.getByText('Sam is responding')).toBeOnTheScreen();
});

it('says that a further round has started', async () => {
  await renderApp({
    alerts: [createAlert({ deliveries: [createDelivery(), createDelivery({ round: 2 })] })],
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/Nobody has responded yet.*everyone again/);
});

it('counts down to the next contact', async () => {
  const dad = createRecipient({
    id: 'recipient-2',
    contactId: 'contact-2',
    name: 'Dad',
    startsAt: '2027-01-15T21:01:00.000Z',
  });
  await renderApp({
    alerts: [createAlert({ mode: 'sequential', recipients: [createRecipient(), dad] })],
  });

  await advanceTime(3_000);

  expect(screen.getByLabelText(/^Dad/)).toHaveTextContent(/Next, in 0:57/);
});

it('says that the location is shared', async () => {
  await sendSos(await renderApp());

  expect(screen.getByText('Sharing your location · updated 5 s ago')).toBeOnTheScreen();
});

it('sends the location once the user turns it on', async () => {
  const app = await renderApp({ alerts: [createAlert()] });
  app.services.permissions.setStatus('location', 'requestable');
  await startThunk(app, refreshPermissions());

  await pressButton('Turn on location');
  await advanceTime(2_000);

  expect(app.server.alerts).toMatchObject([{ location: { lat: 51.5007 } }]);
});

it('opens the dialer with the emergency number', async () => {
  const app = await renderApp({ alerts: [createAlert()] });

  await pressButton('Call 999');

  expect(app.services.telephony.dialedNumbers).toEqual(['999']);
});

it('says so when the dialer does not open', async () => {
  const app = await renderApp({ alerts: [createAlert()] });
  app.services.telephony.setAvailable(false);

  await pressButton('Call 999');

  expect(screen.getByText('This phone couldn’t start a call')).toBeOnTheScreen();
});

it('offers the composer at once when nobody can be reached', async () => {
  const app = await renderApp({ alerts: [createAlert({ state: 'failed', deliveries: [] })] });

  await pressButton('Text them from this phone');

  expect(app.services.telephony.composedMessages).toMatchObject([
    { phoneNumbers: ['+447700900123'] },
  ]);
});

it.each([
  { channel: 'sms', elapsedMs: 29_000, offerCount: 0 },
  { channel: 'sms', elapsedMs: 30_000, offerCount: 1 },
  { channel: 'email', elapsedMs: 30_000, offerCount: 0 },
] as const)(
  'shows $offerCount composer offers $elapsedMs ms after a sent $channel',
  async ({ channel, elapsedMs, offerCount }) => {
    await renderApp({ alerts: [createAlert({ deliveries: [createDelivery({ channel })] })] });

    await advanceTime(elapsedMs);

    expect(screen.queryAllByText('Text them from this phone')).toHaveLength(offerCount);
  },
);

it('says that the status is stale when polls fail', async () => {
  const app = await renderApp({ alerts: [createAlert()] });
  app.server.network = 'offline';

  await advanceTime(12_000);

  expect(screen.getByText('No update since 21:00')).toBeOnTheScreen();
});

it('stops saying that the location is shared when polls fail', async () => {
  const app = await renderApp();
  await sendSos(app);
  app.server.network = 'offline';

  await advanceTime(12_000);

  expect(screen.getByText('Location as of 21:00 · no live updates')).toBeOnTheScreen();
});

it.each([
  ['timer', 'Timer ran out · 0:00'],
  ['missed_checkin', 'Missed check-in · 0:00'],
  ['test', 'Test sent'],
] as const)('identifies an alert with the reason %s', async (reason, expectedText) => {
  await renderApp({ alerts: [createAlert({ reason })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('lists a second active alert', async () => {
  await renderApp({ alerts: [createAlert(), createAlert({ id: 'alert-2', reason: 'timer' })] });

  expect(screen.getByRole('button', { name: /Timer ran out/ })).toHaveTextContent(/Active/);
});

describe('a contact whose email address was corrected during the alert', () => {
  function createCorrectedAlert(overrides: Partial<Delivery> = {}) {
    return createAlert({
      recipients: [createRecipient(), createRecipient({ id: 'recipient-2' })],
      deliveries: [
        createDelivery({ channel: 'sms', state: 'delivered' }),
        createDelivery(),
        createDelivery({ recipientId: 'recipient-2', round: 2, ...overrides }),
        createDelivery({ round: 2 }),
      ],
    });
  }

  it('is listed once', async () => {
    await renderApp({ alerts: [createCorrectedAlert()] });

    expect(screen.getAllByText('Sam Okafor')).toHaveLength(1);
  });

  it('is counted once', async () => {
    await renderApp({ alerts: [createCorrectedAlert()] });

    expect(screen.getByText('Sent to 1 of 1 contact')).toBeOnTheScreen();
  });

  it('is listed once after it is deleted', async () => {
    const recipients = [
      createRecipient({ contactId: null }),
      createRecipient({ id: 'recipient-2', contactId: null, firstRecipientId: 'recipient-1' }),
    ];

    await renderApp({ alerts: [createAlert({ recipients })] });

    expect(screen.getAllByText('Sam Okafor')).toHaveLength(1);
  });

  it('has the result of the new address', async () => {
    await renderApp({ alerts: [createCorrectedAlert({ state: 'failed' })] });

    expect(screen.getByLabelText('Sam Okafor. Text: Delivered. Email: Failed')).toBeOnTheScreen();
  });

  it('is named once for the all-clear', async () => {
    await renderApp({ alerts: [createCorrectedAlert()] });

    await pressButton("I'm safe");

    expect(screen.getByText('We’re telling Sam that you’re safe.')).toBeOnTheScreen();
  });
});

it('lists deleted contacts separately', async () => {
  const recipients = [
    createRecipient({ contactId: null }),
    createRecipient({ id: 'recipient-2', contactId: null, name: 'Dad' }),
  ];

  await renderApp({ alerts: [createAlert({ recipients })] });

  expect(screen.getByText('Sent to 1 of 2 contacts')).toBeOnTheScreen();
});

describe('a missed check-in', () => {
  it('is not called an SOS', async () => {
    await renderApp({ alerts: [createAlert({ reason: 'missed_checkin' })] });

    expect(screen.queryByText(/SOS/)).toBeNull();
  });

  it('has no Stop button', async () => {
    await renderApp({ alerts: [createAlert({ reason: 'missed_checkin' })] });

    expect(screen.queryByRole('button', { name: /^Stop/ })).toBeNull();
  });
});
