import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createTimer, TIMER_PATH_PATTERN } from '../../support/fakeTimerServer';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';

/** Opens the screen and waits until its buttons accept a press. */
async function renderTimerScreen(options?: StartOptions) {
  const app = await renderApp({ initialScreen: { name: 'Timer' }, ...options });
  await advanceTime(500);
  return app;
}

it('shows when the chosen duration would run out', async () => {
  await renderTimerScreen();

  await pressControl('radio', '2 hours');

  expect(screen.getByText('23:00')).toBeOnTheScreen();
});

it('starts a timer with a custom duration and a note', async () => {
  const app = await renderTimerScreen();
  await pressControl('radio', 'Custom');
  await fillField('Minutes', '1');
  await fillField('Note (optional)', ' Along the canal ');

  await pressButton('Start timer');

  expect(app.server.timers).toMatchObject([{ durationSec: 60, note: 'Along the canal' }]);
});

it('says that the server has confirmed the timer', async () => {
  await renderTimerScreen();

  await pressButton('Start timer');

  expect(screen.getByText('Timer is set')).toBeOnTheScreen();
});

it('names the limits for a duration outside them', async () => {
  await renderTimerScreen();
  await pressControl('radio', 'Custom');
  await fillField('Hours', '25');

  await pressButton('Start timer');

  expect(screen.getByText('Choose a time between 1 minute and 24 hours.')).toBeOnTheScreen();
});

describe('a start that the server refuses', () => {
  beforeEach(async () => {
    const app = await renderTimerScreen();
    app.api
      .onPut(TIMER_PATH_PATTERN)
      .reply(409, { code: 'no_contacts', message: 'Add a contact first' });
    await fillField('Note (optional)', 'Along the canal');
    await pressButton('Start timer');
  });

  it('shows the reason', () => {
    expect(screen.getByText('Add a contact first')).toBeOnTheScreen();
  });

  it('keeps the note', () => {
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Along the canal');
  });
});

it('does not cancel on a double tap on Start', async () => {
  const app = await renderTimerScreen();
  await pressButton('Start timer');

  await pressButton('Cancel timer');

  expect(app.server.timers).toMatchObject([{ state: 'running' }]);
});

it('asks for a contact first', async () => {
  await renderTimerScreen({ contacts: [] });

  expect(screen.getByText('Add a contact first')).toBeOnTheScreen();
});

it('counts down', async () => {
  await renderTimerScreen({ timers: [createTimer()] });

  await advanceTime(2_500);

  expect(screen.getByText('9:57')).toBeOnTheScreen();
});

it.each(['Add 15 minutes', 'Cancel timer'])(
  'says what happens while "%s" is unconfirmed',
  async label => {
    const app = await renderTimerScreen({ timers: [createTimer()] });
    app.server.network = 'offline';

    await pressButton(label);
    await advanceTime(1_000);

    expect(screen.getByText(/^Your contacts will still be alerted at 21:10/)).toBeOnTheScreen();
  },
);

it('offers a text while a cancel is unconfirmed', async () => {
  const app = await renderTimerScreen({ timers: [createTimer()] });
  app.server.network = 'offline';
  await pressButton('Cancel timer');
  await advanceTime(1_000);

  await pressButton('Text them you’re safe');

  expect(app.services.telephony.composedMessages).toMatchObject([
    { phoneNumbers: ['+447700900123'] },
  ]);
});

it('says that the warning may be late without exact alarms', async () => {
  const services = createFakeServices({ platform: 'android' });
  services.permissions.setStatus('exactAlarms', 'blocked');

  await renderTimerScreen({ services, timers: [createTimer()] });

  expect(screen.getByText(/^Your warning may be late/)).toBeOnTheScreen();
});

it('moves to Alert Sending at zero', async () => {
  await renderTimerScreen({ timers: [createTimer({ durationSec: 60 })] });

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: "I'm safe" })).toBeOnTheScreen();
});

it('shows the running timer on Home', async () => {
  await renderApp({ timers: [createTimer()] });

  expect(screen.getByRole('button', { name: /10 min left/ })).toHaveTextContent(/Alerts at 21:10/);
});
