import { screen } from '@testing-library/react-native';
import { selectIsDiscreetModeOn } from '../../../src/store/preferences/preferencesSlice';
import { triggerSos } from '../../support/alerts';
import { createSettings } from '../../support/fixtures';
import { FRANCE, reopenAppIn } from '../../support/regions';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

function renderAlertSettings(options?: StartOptions) {
  return renderApp({ initialScreen: { name: 'AlertSettings' }, ...options });
}

describe('the message', () => {
  it('is previewed while it is typed', async () => {
    await renderAlertSettings();

    await fillField('Your message', 'Walking home');

    expect(screen.getByText('Maya’s message: Walking home')).toBeOnTheScreen();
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

  it('roll back with a message when the save fails', async () => {
    const { server } = await renderAlertSettings();
    server.network = 'offline';

    await pressControl('switch', /Emergency autodial/);

    expect(screen.getByRole('switch', { name: /Emergency autodial/ })).not.toBeChecked();
    expect(screen.getByText('That change wasn’t saved')).toBeOnTheScreen();
  });

  it('change the wait in whole minutes', async () => {
    const { server } = await renderAlertSettings({
      settings: createSettings({ mode: 'sequential', sequentialWaitSec: 120 }),
    });

    await pressButton('Decrease Wait per contact');

    expect(server.settings.sequentialWaitSec).toBe(60);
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

describe('the prompt on Home after a journey', () => {
  it('changes to the suggested number', async () => {
    const app = await renderApp();
    await reopenAppIn(app, FRANCE);
    await pressButton(/Change your emergency number to 112/);

    await pressButton('Use this number');

    expect(app.server.user.emergencyNumber).toBe('112');
  });

  it('disappears when the user keeps the number', async () => {
    const app = await renderApp();
    await reopenAppIn(app, FRANCE);
    await pressButton(/Change your emergency number to 112/);

    await pressButton('Keep 999');

    expect(screen.queryByText(/Change your emergency number/)).toBeNull();
  });

  it('doesn’t claim to know the country from a time zone', async () => {
    const app = await renderApp();
    await reopenAppIn(app, { countryCode: 'GB', timeZone: 'Europe/Paris' });

    await pressButton(/Your time zone has changed/);

    expect(screen.getByText(/If you’re there, the emergency number is 112/)).toBeOnTheScreen();
  });

  it('closes when an alert starts', async () => {
    const app = await renderApp();
    await reopenAppIn(app, FRANCE);
    await pressButton(/Change your emergency number to 112/);

    await triggerSos(app, 'bluetooth');

    expect(
      screen.queryByText(/Change your emergency number/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});
