import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView } from 'react-native';
import type { AlertReason } from '../../../src/api/types';
import { entryQueued } from '../../../src/store/outbox/outboxSlice';
import { tokenRevoked } from '../../../src/store/session/sessionSlice';
import { listPostedAlerts } from '../../support/alerts';
import { createUser } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { startWithPins } from '../../support/pins';
import { fillField, mountApp, openScreen, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime, type TestApplication } from '../../support/startApplication';
import { mockWindow } from '../../support/window';

function mockAuthRoutes({ api }: TestApplication) {
  api.onPost('/auth/login').reply(200, { token: 'token-2', user: createUser() });
  api.onPost('/auth/signup').reply(201, { token: 'token-2', user: createUser({ name: null }) });
  api.onPost('/auth/reset').reply(204);
  api.onPost('/auth/reset/confirm').reply(200, { token: 'token-2', user: createUser() });
}

async function renderSignIn() {
  const app = await renderApp({ isSignedIn: false });
  mockAuthRoutes(app);
  return app;
}

async function submitCredentials(buttonName: string, password = 'correct horse') {
  await fillField('Email', ' Maya@Example.com');
  await fillField('Password', password);
  await pressButton(buttonName);
}

async function submitResetCode(code: string) {
  await fillField('6-digit code', code);
  await fillField('New password', 'battery staple');
  await pressButton('Save password');
}

describe('Sign in', () => {
  it('leads to Home', async () => {
    await renderSignIn();

    await submitCredentials('Sign in');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('names each empty field', async () => {
    await renderSignIn();

    await pressButton('Sign in');

    expect(screen.getByText('Enter your email address.')).toBeOnTheScreen();
    expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
  });

  it('shows refused credentials at the password field', async () => {
    const { api } = await renderSignIn();
    api.onPost('/auth/login').reply(401, { code: 'invalid_credentials', message: 'No match.' });

    await submitCredentials('Sign in');

    expect(screen.getByLabelText('Password')).toHaveProp('accessibilityHint', 'No match.');
  });

  it('says when the server is unreachable', async () => {
    const { server } = await renderSignIn();
    server.network = 'offline';

    await submitCredentials('Sign in');

    expect(screen.getByText(/Can’t reach Holdfast/)).toBeOnTheScreen();
  });
});

describe('Sign up', () => {
  async function renderSignUp() {
    const app = await renderSignIn();
    await pressButton('Create an account');
    return app;
  }

  it('sends the phone’s country, emergency number and time zone', async () => {
    const { api, services } = await renderSignUp();
    services.device.setCountryCode('AU');
    services.device.setTimeZone('Australia/Perth');

    await submitCredentials('Create account');

    expect(listRequestBodies(api, 'post', '/auth/signup')).toEqual([
      {
        email: 'maya@example.com',
        password: 'correct horse',
        countryCode: 'AU',
        emergencyNumber: '000',
        timeZone: 'Australia/Perth',
      },
    ]);
  });

  it('starts with the address typed at Sign in', async () => {
    await renderSignIn();
    await fillField('Email', 'maya@example.com');

    await pressButton('Create an account');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  it('returns the typed address to Sign in', async () => {
    await renderSignUp();
    await fillField('Email', 'maya@example.com');

    await pressButton('Sign in');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example.com');
  });

  it('leads to Onboarding', async () => {
    await renderSignUp();

    await submitCredentials('Create account');

    expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen();
  });

  it('rejects a short password', async () => {
    await renderSignUp();

    await submitCredentials('Create account', 'short');

    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  });

  it('shows a taken address at the email field', async () => {
    const { api } = await renderSignUp();
    api
      .onPost('/auth/signup')
      .reply(409, { code: 'email_taken', message: 'Taken.', fieldErrors: { email: 'Taken.' } });

    await submitCredentials('Create account');

    expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', 'Taken.');
  });
});

describe('Reset password', () => {
  async function renderCodeStep() {
    const app = await renderSignIn();
    await fillField('Email', 'maya@example.com');
    await pressButton('Forgot password?');
    await pressButton('Send code');
    return app;
  }

  it('sends the code and the new password for the address typed at Sign in', async () => {
    const { api } = await renderCodeStep();

    await submitResetCode('123 456');

    expect(listRequestBodies(api, 'post', '/auth/reset/confirm')).toEqual([
      { email: 'maya@example.com', code: '123456', password: 'battery staple' },
    ]);
  });

  it('signs the user in', async () => {
    await renderCodeStep();

    await submitResetCode('123456');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows a wrong code at its field', async () => {
    const { api } = await renderCodeStep();
    api
      .onPost('/auth/reset/confirm')
      .reply(400, { code: 'invalid_code', message: 'Wrong.', fieldErrors: { code: 'Wrong.' } });

    await submitResetCode('654321');

    expect(screen.getByLabelText('6-digit code')).toHaveProp('accessibilityHint', 'Wrong.');
  });

  it('returns to Sign in on Back, as the system’s back gesture does', async () => {
    await renderCodeStep();

    await pressButton('Back');

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });

  it('requests a new code', async () => {
    const { api } = await renderCodeStep();

    await pressButton('Send a new code');

    expect(listRequestBodies(api, 'post', '/auth/reset')).toHaveLength(2);
  });
});

describe('Reauthenticate', () => {
  async function renderReauthenticate(waitingAlertReason?: AlertReason) {
    const app = await startWithPins();
    await mountApp(app);
    mockAuthRoutes(app);
    act(() => {
      app.store.dispatch(tokenRevoked());
    });
    if (waitingAlertReason) {
      const alert = { id: 'alert-1', reason: waitingAlertReason, triggeredAtMs: Date.now() };
      act(() => {
        app.store.dispatch(entryQueued({ type: 'alert', ...alert }));
      });
    }
    await openScreen(app, { name: 'Reauthenticate' });
    return app;
  }

  it('is restricted to the same account', async () => {
    await renderReauthenticate();

    expect(screen.getByDisplayValue('maya@example.com')).toBeDisabled();
  });

  it('says what is waiting to be sent', async () => {
    await renderReauthenticate('button');

    expect(screen.getByText('Your SOS is waiting to be sent')).toBeOnTheScreen();
  });

  it('does not reveal a waiting duress alert', async () => {
    await renderReauthenticate('duress');

    expect(screen.queryByText(/waiting to be sent/)).toBeNull();
  });

  it('sends the waiting SOS after the sign-in', async () => {
    const app = await renderReauthenticate('button');
    await fillField('Password', 'correct horse');

    await pressButton('Sign in');

    expect(listPostedAlerts(app)).toMatchObject([{ id: 'alert-1' }]);
  });

  it('goes back after the sign-in', async () => {
    await renderReauthenticate();
    await fillField('Password', 'correct horse');

    await pressButton('Sign in');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('goes back after a password reset', async () => {
    await renderReauthenticate();
    await pressButton('Forgot password?');
    await pressButton('Send code');

    await submitResetCode('123456');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('signs out after a confirmation', async () => {
    await renderReauthenticate();
    await pressButton('Sign out');

    fireEvent.press(within(screen.getByLabelText('Sign out?')).getByText('Sign out'));
    await advanceTime();

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('opening the keyboard', () => {
  async function openKeyboard(fontScale: number) {
    mockWindow({ fontScale });
    await renderSignIn();
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 544 } }));
    return scrollTo;
  }

  it('scrolls the brand out of view', async () => {
    const scrollTo = await openKeyboard(1);

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('keeps the scroll position with large text', async () => {
    const scrollTo = await openKeyboard(2);

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
