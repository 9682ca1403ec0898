import { act, screen } from '@testing-library/react-native';
import { selectIsDiscreetModeOn } from '../../../src/store/preferences/preferencesSlice';
import { createSettings, createUser } from '../../support/fixtures';
import {
  fillField,
  openScreen,
  pressButton,
  pressControl,
  renderApp,
} from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

function renderAlertSettings(options?: StartOptions) {
  return renderApp({ initialScreen: { name: 'AlertSettings' }, ...options });
}

describe('the message', () => {
  it('is previewed while it is typed', async () => {
    await renderAlertSettings();

    await fillField('Your message', 'Walking home');

    expect(screen.getByText('“Walking home”')).toBeOnTheScreen();
  });

  it('is previewed under the name that the server uses', async () => {
    await renderAlertSettings({ user: createUser({ name: 'Dr Maya Lindqvist' }) });

    await fillField('Your message', 'Walking home');

    expect(screen.getByText('Dr Maya Lindqvist’s message')).toBeOnTheScreen();
  });

  it('is previewed with the time zone', async () => {
    await renderAlertSettings();

    expect(screen.getByText('Pressed the SOS button at 21:00 GMT.')).toBeOnTheScreen();
  });

  it('is saved without surrounding spaces', async () => {
    const { server } = await renderAlertSettings();
    await fillField('Your message', ' Walking home, please call\n');

    await pressButton('Save message');

    expect(server.settings.message).toBe('Walking home, please call');
  });

  it('has no Save button once it is saved', async () => {
    await renderAlertSettings();
    await fillField('Your message', 'Walking home ');

    await pressButton('Save message');

    expect(screen.queryByRole('button', { name: 'Save message' })).toBeNull();
  });

  it('shows an error past 300 characters', async () => {
    await renderAlertSettings();

    await fillField('Your message', 'a'.repeat(301));

    expect(screen.getByText('Use 300 characters or fewer.')).toBeOnTheScreen();
  });

  it('stays in the field after a failed save', async () => {
    const { server } = await renderAlertSettings();
    await fillField('Your message', 'Walking home');
    server.network = 'offline';

    await pressButton('Save message');

    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Walking home');
  });

  it('is not discarded without a question', async () => {
    await renderAlertSettings();
    await fillField('Your message', 'Walking home');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the controls', () => {
  it.each([
    [/Emergency autodial/, { autodial: true }],
    [/Include photo/, { includePhoto: false }],
    [/Live location/, { liveUpdates: false }],
  ])('save the switch %s', async (name, expectedSettings) => {
    const { server } = await renderAlertSettings();

    await pressControl('switch', name);

    expect(server.settings).toMatchObject(expectedSettings);
  });

  it('roll back when the save fails', async () => {
    const { server } = await renderAlertSettings();
    server.network = 'offline';

    await pressControl('switch', /Emergency autodial/);

    expect(screen.getByRole('switch', { name: /Emergency autodial/ })).not.toBeChecked();
  });

  it('say when the save fails', async () => {
    const { server } = await renderAlertSettings();
    server.network = 'offline';

    await pressControl('switch', /Emergency autodial/);

    expect(screen.getByText('That change wasn’t saved')).toBeOnTheScreen();
  });

  it('change the wait in whole minutes', async () => {
    const { server } = await renderAlertSettings({
      settings: createSettings({ mode: 'sequential', sequentialWaitSec: 120 }),
    });

    await pressButton('Decrease Wait per contact');

    expect(server.settings.sequentialWaitSec).toBe(60);
  });

  it('step the update interval from 5 to 10 minutes', async () => {
    const { server } = await renderAlertSettings({
      settings: createSettings({ updateIntervalMin: 5 }),
    });

    await pressButton('Increase Update interval');

    expect(server.settings.updateIntervalMin).toBe(10);
  });

  it('say that they need a connection while offline', async () => {
    const app = await renderApp();
    app.server.network = 'offline';
    act(() => app.services.network.setConnected(false));

    await openScreen(app, { name: 'AlertSettings' });

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it('turn on discreet mode offline', async () => {
    const { server, store } = await renderAlertSettings();
    server.network = 'offline';

    await pressControl('switch', /Discreet mode/);

    expect(selectIsDiscreetModeOn(store.getState())).toBe(true);
  });
});

describe('the emergency number', () => {
  it('is saved without separators', async () => {
    const { server } = await renderAlertSettings();
    await pressButton(/Emergency number/);
    await fillField('Number to call', '9-1-1');

    await pressButton('Use this number');

    expect(server.user.emergencyNumber).toBe('911');
  });

  it('is refused when it has letters', async () => {
    await renderAlertSettings();
    await pressButton(/Emergency number/);
    await fillField('Number to call', 'SOS');

    await pressButton('Use this number');

    expect(screen.getByText(/Enter an emergency number with 2 to 15 digits/)).toBeOnTheScreen();
  });
});
