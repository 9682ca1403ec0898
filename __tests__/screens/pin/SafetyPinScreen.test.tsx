import { fireEvent, screen } from '@testing-library/react-native';
import { submitPin } from '../../../src/store/pin/pinThunks';
import { discreetColors } from '../../../src/theme';
import { recordAnnouncements } from '../../support/announcements';
import { createAlert, START_TIME } from '../../support/fixtures';
import { DURESS_PIN, SAFETY_PIN, startWithPins } from '../../support/pins';
import { fillField, mountApp, openScreen, pressButton, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

async function enterPin(pin: string) {
  for (const digit of pin) {
    await pressButton(digit);
  }
}

async function renderWithPins() {
  const app = await startWithPins();
  await mountApp(app);
  await openScreen(app, { name: 'SafetyPin' });
  return app;
}

async function choosePin(firstEntry: string, secondEntry: string) {
  await renderApp({ initialScreen: { name: 'SafetyPin' } });
  await pressButton('Set a safety PIN');
  await enterPin(firstEntry + secondEntry);
}

it('turns the PIN on after two matching entries', async () => {
  await choosePin('2580', '2580');

  expect(screen.getByText('Your safety PIN is on')).toBeVisible();
});

it('starts again when the entries differ', async () => {
  await choosePin('2580', '2581');

  expect(screen.getByText('Those didn’t match. Start again.')).toBeVisible();
});

it('says when the PIN is wrong', async () => {
  await renderWithPins();
  await pressButton('Change safety PIN');

  await enterPin('0000');

  expect(screen.getByText('That PIN isn’t right. Try again.')).toBeVisible();
});

it('closes the prompt on the screen reader’s escape gesture', async () => {
  await renderWithPins();
  await pressButton('Change safety PIN');

  fireEvent(screen.getByLabelText('Enter your PIN'), 'accessibilityEscape');
  await advanceTime();

  expect(screen.queryByText('Enter your PIN')).toBeNull();
});

it('keeps the prompt dim after a contact ends a discreet alert', async () => {
  const alert = createAlert({ reason: 'earphone' });
  await mountApp(await startWithPins({ alerts: [alert] }));
  Object.assign(alert, { state: 'resolved', resolvedAt: START_TIME, resolution: 'contact' });
  await advanceTime(2_000);

  await pressButton("I'm safe");

  expect(screen.getByText('Enter your PIN')).toHaveStyle({ color: discreetColors.text });
});

it('announces how many digits are entered', async () => {
  await renderWithPins();
  await pressButton('Change safety PIN');
  const announcements = recordAnnouncements();

  await enterPin('25');

  expect(announcements).toEqual(['1 of 4 digits entered', '2 of 4 digits entered']);
});

it.each([
  [0, '30 seconds'],
  [29_500, '1 second'],
])('says %i ms into a lockout that it lasts %s', async (elapsedMs, expectedDuration) => {
  const { store } = await renderWithPins();
  for (const pin of ['0000', '1111', '2222', '3333', '4444']) {
    await store.dispatch(submitPin(pin));
  }
  await advanceTime(elapsedMs);

  await pressButton('Change safety PIN');

  expect(screen.getByText(`Too many tries. Try again in ${expectedDuration}.`)).toBeVisible();
});

it.each([SAFETY_PIN, DURESS_PIN])(
  'shows the PIN as off after it is turned off with %s',
  async pin => {
    await renderWithPins();
    await pressButton('Turn off safety PIN');

    await enterPin(pin);

    expect(screen.getByRole('button', { name: 'Set a safety PIN' })).toBeVisible();
  },
);

it('removes the duress PIN', async () => {
  const { store } = await renderWithPins();
  await pressButton(/^Duress PIN/);
  await enterPin(SAFETY_PIN);

  await pressButton('Remove');

  expect(await store.dispatch(submitPin(DURESS_PIN))).toBe(false);
});

it('does not show under duress that a duress PIN is set', async () => {
  await renderWithPins();
  await pressButton(/^Duress PIN/);

  await enterPin(DURESS_PIN);

  expect(screen.getByText('Choose a duress PIN')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Remove' })).toBeNull();
});

it('shows a wrong password beside its field', async () => {
  const { api } = await renderWithPins();
  const message = 'That password isn’t right.';
  api
    .onPost('/me/password/verify')
    .reply(403, { code: 'wrong_password', message, fieldErrors: { password: message } });
  await pressButton(/^Forgot your PIN/);
  await fillField('Password', 'wrong password');

  await pressButton('Reset PIN');

  expect(screen.getByText(message)).toBeVisible();
});
