import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { listPostedAlerts } from '../../support/alerts';
import { DAD, SAM } from '../../support/contacts';
import { createEntitlement } from '../../support/fixtures';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';
import {
  createTriggerDevice,
  pairFakeButton,
  simulateEvent,
  triplePressVolumeUp,
} from '../../support/triggers';

describe('Triggers', () => {
  function renderTriggers(options?: StartOptions) {
    return renderApp({ initialScreen: { name: 'Triggers' }, ...options });
  }

  it('shows the battery level of a connected button', async () => {
    await pairFakeButton(await renderTriggers());

    expect(screen.getByText('Battery 82% · seen just now')).toBeOnTheScreen();
  });

  it('says that Bluetooth is off when a button is paired', async () => {
    const app = await renderTriggers();
    await pairFakeButton(app);

    await simulateEvent(() => app.services.bleClient.setAdapterState('off'));

    expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  });

  it('lists a button from another phone separately', async () => {
    await renderTriggers({ triggerDevices: [createTriggerDevice()] });

    expect(screen.getByRole('heading', { name: 'Not paired with this phone' })).toBeOnTheScreen();
  });

  it('shows no trigger as available without contacts', async () => {
    await renderTriggers({ contacts: [] });

    expect(screen.getAllByText('Can’t send')).toHaveLength(3);
  });

  it('says beforehand that volume up is undetectable at maximum volume', async () => {
    const { services } = await renderTriggers();
    services.volume.setLevel(1);

    await pressControl('switch', /Earphone button/);
    await advanceTime(500);

    expect(
      screen.getByText('The volume is too high to detect three presses of volume up.'),
    ).toBeOnTheScreen();
  });

  it('confirms a triple press in test mode', async () => {
    const app = await renderTriggers();
    await pressButton('Test the earphone button');

    await triplePressVolumeUp(app);

    expect(screen.getByText('It works')).toBeOnTheScreen();
  });

  it('says that the trigger is armed again when a test ends', async () => {
    await renderTriggers();
    await pressControl('switch', /Earphone button/);
    await pressButton('Test the earphone button');

    await pressButton('End test');

    expect(screen.getByText('The button sends a real SOS again.')).toBeOnTheScreen();
  });

  it.each([
    ['ios', 'Ask Siri'],
    ['android', 'Ask Google'],
  ] as const)('opens the voice guide for %s', async (platform, expectedHeading) => {
    await renderTriggers({ services: createFakeServices({ platform }) });

    await pressButton(/Voice assistant/);

    expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('leads from the widget guide to blocked notifications', async () => {
    const services = createFakeServices();
    services.permissions.setStatus('notifications', 'blocked');
    await renderTriggers({ services });

    await pressButton(/Widget/);
    await pressButton(/Notifications are off/);

    expect(services.permissions.openedSettings).toEqual(['notifications']);
  });
});

describe('Confirm SOS', () => {
  /** The share launches the app. */
  function renderSharedText(options?: StartOptions) {
    const services = createFakeServices({ platform: 'android' });
    services.extensions.emitSosRequest({ reason: 'message_ext', text: 'At Fox & Hound #2' });
    return renderApp({ services, ...options });
  }

  it('shows the shared text', async () => {
    await renderSharedText();

    expect(screen.getByText('At Fox & Hound #2')).toBeOnTheScreen();
  });

  it('names only the contacts that the plan reaches', async () => {
    await renderSharedText({
      contacts: [SAM, DAD],
      entitlement: createEntitlement({ plan: 'free' }),
    });

    expect(screen.getByText(/^This alerts Sam\./)).toBeOnTheScreen();
  });

  it('sends nothing by itself', async () => {
    const app = await renderSharedText();

    await advanceTime(60_000);

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('ignores a press as the screen opens', async () => {
    const app = await renderSharedText();

    await pressButton('Send SOS');

    expect(listPostedAlerts(app)).toEqual([]);
  });

  it('sends the reason and the text of the request', async () => {
    const app = await renderSharedText();
    await advanceTime(700);

    await pressButton('Send SOS');

    expect(listPostedAlerts(app)).toMatchObject([
      { reason: 'message_ext', message: 'At Fox & Hound #2' },
    ]);
  });

  it('opens the countdown after sending', async () => {
    await renderSharedText();
    await advanceTime(700);

    await pressButton('Send SOS');

    expect(screen.getByRole('heading', { name: 'Sending SOS' })).toBeOnTheScreen();
  });

  it('omits the text when the user switches it off', async () => {
    const app = await renderSharedText();
    await advanceTime(700);

    await pressControl('switch', /Send this text/);
    await pressButton('Send SOS');

    expect(listPostedAlerts(app).map(alert => alert.message)).toEqual([undefined]);
  });

  it('returns to Home when the user declines', async () => {
    await renderSharedText();

    await pressButton('Don’t send');

    expect(screen.getByRole('button', { name: 'SOS' })).toBeOnTheScreen();
  });

  it('asks a signed-out user to sign in', async () => {
    const { services } = await renderApp({ isSignedIn: false });

    await simulateEvent(() => services.extensions.emitSosRequest({ reason: 'voice', text: null }));

    expect(screen.getByText('Sign in to send an SOS')).toBeOnTheScreen();
  });
});
