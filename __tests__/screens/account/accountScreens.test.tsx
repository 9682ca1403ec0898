import { screen } from '@testing-library/react-native';
import { createAlert, createSchedule } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { createPaidEntitlement } from '../../support/purchases';
import { fillField, pressButton, renderApp } from '../../support/renderApp';
import type { StartOptions } from '../../support/startApplication';

const WRONG_PASSWORD_ERROR = {
  code: 'wrong_password',
  message: 'That password isn’t right.',
  fieldErrors: { password: 'That password isn’t right.' },
};

function renderAccount(options?: StartOptions) {
  return renderApp({ initialScreen: { name: 'Account' }, ...options });
}

async function submitPasswordChange(password: string, newPassword: string) {
  await pressButton('Change password');
  await fillField('Current password', password);
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

async function submitDeletion(password: string) {
  await pressButton(/Delete account/);
  await fillField('Password', password);
  await pressButton('Delete my account');
}

describe('changing the password', () => {
  it('sends both passwords', async () => {
    const { api } = await renderAccount();
    api.onPut('/me/password').reply(204);

    await submitPasswordChange('correct horse', 'battery staple');

    expect(listRequestBodies(api, 'put', '/me/password')).toEqual([
      { password: 'correct horse', newPassword: 'battery staple' },
    ]);
  });

  it('shows a wrong current password at its field', async () => {
    const { api } = await renderAccount();
    api.onPut('/me/password').reply(403, WRONG_PASSWORD_ERROR);

    await submitPasswordChange('wrong horse', 'battery staple');

    expect(screen.getByHintText('That password isn’t right.')).toHaveDisplayValue('wrong horse');
  });

  it('refuses a short new password', async () => {
    await renderAccount();

    await submitPasswordChange('correct horse', 'short');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  it('signs out other devices after a confirmation', async () => {
    const { api } = await renderAccount();
    api.onDelete('/me/other-sessions').reply(204);
    await pressButton(/Sign out of other devices/);

    await pressButton('Sign them out');

    expect(screen.getByText('Other devices are signed out')).toBeOnTheScreen();
  });

  it('asks before signing out this phone', async () => {
    await renderAccount();

    await pressButton('Sign out');

    expect(screen.getByText('Sign out?')).toBeOnTheScreen();
  });

  it('warns that a missed check-in still alerts contacts', async () => {
    await renderAccount({ schedule: createSchedule({ missedAlertEnabled: true }) });

    await pressButton('Sign out');

    expect(screen.getByText('A missed check-in still alerts your contacts')).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('leads to Sign in', async () => {
    const { api } = await renderAccount();
    api.onDelete('/me').reply(204);

    await submitDeletion('correct horse');

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('shows a wrong password at its field', async () => {
    const { api } = await renderAccount();
    api.onDelete('/me').reply(403, WRONG_PASSWORD_ERROR);

    await submitDeletion('wrong horse');

    expect(screen.getByHintText('That password isn’t right.')).toHaveDisplayValue('wrong horse');
  });

  it('warns a subscriber that the subscription continues', async () => {
    await renderAccount({
      entitlement: createPaidEntitlement('monthly', '2027-02-10T12:00:00.000Z'),
    });

    await pressButton(/Delete account/);

    expect(screen.getByText('This doesn’t cancel a subscription')).toBeOnTheScreen();
  });

  it('mentions no subscription to a user who has never paid', async () => {
    await renderAccount();

    await pressButton(/Delete account/);

    expect(screen.queryByText('This doesn’t cancel a subscription')).toBeNull();
  });

  it('says when it takes effect during an alert', async () => {
    const { api } = await renderAccount({ alerts: [createAlert()] });
    api.onDelete('/me').reply(204);

    await submitDeletion('correct horse');

    expect(screen.getByText('Your account will be deleted when your alert ends')).toBeOnTheScreen();
  });
});
