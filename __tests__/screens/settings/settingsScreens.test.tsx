import { screen } from '@testing-library/react-native';
import { selectThemePreference } from '../../../src/store/preferences/preferencesSlice';
import { createSettings, createUser } from '../../support/fixtures';
import { createPaidEntitlement } from '../../support/purchases';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

function renderSettings(options?: StartOptions) {
  return renderApp({ initialScreen: { name: 'Tabs', params: { screen: 'Settings' } }, ...options });
}

describe('Settings', () => {
  it.each<[string, StartOptions]>([
    [
      'One by one · Autodial 999',
      { settings: createSettings({ mode: 'sequential', autodial: true }) },
    ],
    [
      'Monthly · Active until 10 Feb',
      { entitlement: createPaidEntitlement('monthly', '2027-02-10T12:00:00.000Z') },
    ],
    [
      'Medical · Address',
      { user: createUser({ medicalNotes: 'Asthma', homeAddress: '1 High St' }) },
    ],
    ['No callback number', { user: createUser({ phone: null }) }],
  ])('shows the current value "%s"', async (expectedText, options) => {
    await renderSettings(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that only personal contacts are alerted', async () => {
    await renderSettings();

    expect(screen.getByText(/Holdfast alerts your personal contacts only/)).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('returns to Settings with the new name', async () => {
    await renderSettings();
    await pressButton(/^Profile/);
    await fillField('Your name', 'Maya Berg');

    await pressButton('Save profile');

    expect(screen.getByRole('button', { name: /^Profile: Maya Berg/ })).toBeOnTheScreen();
  });

  it('reads a typed number in the newly chosen home country', async () => {
    const { server } = await renderApp({ initialScreen: { name: 'Profile' } });
    await pressButton(/Home country/);
    await fillField('Search countries', 'usa');
    await pressControl('radio', 'United States of America');
    await fillField('Your phone number', '(202) 555-0123');

    await pressButton('Save profile');

    expect(server.user).toMatchObject({ countryCode: 'US', phone: '+12025550123' });
  });
});

describe('Emergency notes', () => {
  it('saves the notes', async () => {
    const { server } = await renderSettings();
    await pressButton(/Emergency notes/);
    await fillField('Medical notes', 'Type 1 diabetes');
    await fillField('Getting in', 'Key at number 12');

    await pressButton('Save notes');

    expect(server.user).toMatchObject({
      medicalNotes: 'Type 1 diabetes',
      homeAddress: '',
      accessNotes: 'Key at number 12',
    });
  });

  it('keeps the text after a failed save', async () => {
    const { server } = await renderApp({ initialScreen: { name: 'EmergencyNotes' } });
    await fillField('Medical notes', 'Type 1 diabetes');
    server.network = 'offline';

    await pressButton('Save notes');

    expect(screen.getByLabelText('Medical notes')).toHaveDisplayValue('Type 1 diabetes');
  });
});

describe('Appearance', () => {
  it('stores the chosen theme', async () => {
    const { store } = await renderSettings();
    await pressButton(/Appearance/);

    await pressControl('radio', /Dark/);

    expect(selectThemePreference(store.getState())).toBe('dark');
  });
});
