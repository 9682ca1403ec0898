import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { Alert } from '../../../src/api/types';
import { endAlerts } from '../../../src/store/alerts/endAlerts';
import { getCurrentPhase, listPostedAlerts, sendSos, triggerSos } from '../../support/alerts';
import { createAlert, createDelivery, START_TIME } from '../../support/fixtures';
import { DURESS_PIN, runWithPin, SAFETY_PIN, startWithPins } from '../../support/pins';
import { mountApp, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

const CONTACT_ENDING: Partial<Alert> = { resolution: 'contact', resolvedByName: 'Sam Okafor' };

/** Ends `alert` on the server and waits for the next poll. */
async function endOnServer(alert: Alert, ending: Partial<Alert>) {
  Object.assign(alert, { state: 'resolved', resolvedAt: START_TIME, ...ending });
  await advanceTime(2_000);
}

async function listClosingTexts(resolution: 'safe' | 'stopped', pin: string) {
  const app = await startWithPins({ alerts: [createAlert()] });
  await mountApp(app);
  await runWithPin(app, pin, endAlerts(resolution));
  const texts = screen.getAllByText(/./).flatMap(element => element.children);
  screen.unmount();
  return texts;
}

it('sends and ends an SOS with screen reader actions alone', async () => {
  const app = await renderApp();
  fireEvent(screen.getByRole('button', { name: 'SOS' }), 'accessibilityTap');
  await advanceTime();
  await advanceTime(5_000);
  await advanceTime(1_500);

  await pressButton("I'm safe");

  expect(app.server.alerts).toMatchObject([{ reason: 'button', resolution: 'safe' }]);
});

it('says that nothing was sent after Cancel', async () => {
  await triggerSos(await renderApp());
  await advanceTime(1_000);

  await pressButton('Cancel');

  expect(screen.getByText('Nothing was sent to your contacts.')).toBeOnTheScreen();
});

it('says that a Cancel arrived after dispatch', async () => {
  const app = await renderApp();
  await triggerSos(app);
  await advanceTime(3_000);
  app.server.network = 'offline';
  await pressButton('Cancel');

  app.server.network = 'online';
  await advanceTime(4_000);

  expect(screen.getByRole('heading', { name: 'Too late to cancel' })).toBeOnTheScreen();
});

it.each([
  ["I'm safe", 'We’re telling Sam that you’re safe.'],
  ['Stop, it was a false alarm', 'We’re telling Sam that it was a false alarm.'],
])('names who gets the all-clear after "%s"', async (label, expectedText) => {
  await renderApp({ alerts: [createAlert()] });

  await pressButton(label);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each(['safe', 'stopped'] as const)(
  'closes as %s in the same way after either PIN',
  async resolution => {
    const safetyTexts = await listClosingTexts(resolution, SAFETY_PIN);

    expect(await listClosingTexts(resolution, DURESS_PIN)).toEqual(safetyTexts);
    expect(safetyTexts).toContain('Done');
  },
);

it('dismisses the closing state with Done', async () => {
  const app = await renderApp({ alerts: [createAlert()] });
  await pressButton("I'm safe");

  await pressButton('Done');

  expect(getCurrentPhase(app)).toBeNull();
});

it.each([
  ['missed_checkin', 'checked_in', 'You’ve checked in'],
  ['button', 'expired', 'Your alert has expired'],
  ['test', 'expired', 'Test finished'],
] as const)('closes a %s alert that ended as %s', async (reason, resolution, expectedTitle) => {
  const alert = createAlert({ reason });
  await renderApp({ alerts: [alert] });

  await endOnServer(alert, { resolution });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

it('warns about a test that reached nobody', async () => {
  const alert = createAlert({ reason: 'test', deliveries: [createDelivery({ state: 'failed' })] });
  await renderApp({ alerts: [alert] });

  await endOnServer(alert, { resolution: 'expired' });

  expect(screen.getByRole('heading', { name: 'The test reached nobody' })).toBeOnTheScreen();
});

it('says so when there is no alert to show', async () => {
  await renderApp({ initialScreen: { name: 'AlertSending' } });

  expect(screen.getByRole('heading', { name: 'No alert is active' })).toBeOnTheScreen();
});

describe('an unconfirmed ending', () => {
  it('is announced while the request is in flight', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    const app = await renderApp({ alerts: [createAlert()] });
    app.server.network = 'offline';

    await pressButton("I'm safe");

    expect(announce).toHaveBeenLastCalledWith('Ending…', { queue: true });
  });

  it('says that the alert stays active', async () => {
    const app = await renderApp({ alerts: [createAlert()] });
    app.server.network = 'offline';

    await pressButton("I'm safe");
    await advanceTime(4_000);

    expect(screen.getByText(/Your alert stays active/)).toBeOnTheScreen();
  });

  it('offers the all-clear as a text', async () => {
    const app = await renderApp();
    app.server.network = 'offline';
    await sendSos(app);
    await advanceTime(1_500);
    await pressButton("I'm safe");
    await advanceTime(4_000);

    await pressButton('Text them you’re safe');

    expect(app.services.telephony.composedMessages.at(-1)?.body).toBe(
      "Maya Lindqvist here. I'm safe and no longer need help.",
    );
  });
});

describe('an alert that a contact ended', () => {
  it('comes forward if its screen was hidden', async () => {
    const alert = createAlert();
    await renderApp({ alerts: [alert] });
    await pressButton('Hide this screen');

    await endOnServer(alert, CONTACT_ENDING);

    expect(screen.getByRole('heading', { name: 'Sam ended your alert' })).toBeOnTheScreen();
  });

  it.each([
    ['timer', 'button'],
    ['earphone', 'earphone'],
  ] as const)('with the reason %s is sent again as %s', async (reason, expectedReason) => {
    const alert = createAlert({ reason });
    const app = await renderApp({ alerts: [alert] });
    await endOnServer(alert, CONTACT_ENDING);

    await pressButton('Send again');

    expect(listPostedAlerts(app)).toMatchObject([{ reason: expectedReason }]);
  });

  it('lets the user confirm that they are safe', async () => {
    const alert = createAlert();
    await renderApp({ alerts: [alert] });
    await endOnServer(alert, CONTACT_ENDING);

    await pressButton("I'm safe");

    expect(screen.getByRole('heading', { name: 'Glad you’re safe' })).toBeOnTheScreen();
  });

  it('shows that confirmation as unconfirmed while offline', async () => {
    const alert = createAlert();
    const app = await renderApp({ alerts: [alert] });
    await endOnServer(alert, CONTACT_ENDING);
    app.server.network = 'offline';

    await pressButton("I'm safe");
    await advanceTime(4_000);

    expect(screen.getByRole('heading', { name: 'Not confirmed yet' })).toBeOnTheScreen();
  });
});
