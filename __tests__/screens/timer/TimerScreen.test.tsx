import { act, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { lateCancelConfirmed } from '../../../src/store/timer/timerSlice';
import { recordAnnouncements } from '../../support/announcements';
import { DAD } from '../../support/contacts';
import { createTimer, TIMER_PATH_PATTERN } from '../../support/fakeTimerServer';
import { createEntitlement } from '../../support/fixtures';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime, type StartOptions } from '../../support/startApplication';
import { mockWindow } from '../../support/window';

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

it('says that a rate-limited start is unconfirmed and will be retried', async () => {
  const app = await renderTimerScreen();
  app.api.onPut(TIMER_PATH_PATTERN).reply(429, { code: 'rate_limited', message: 'Too many tries' });

  await pressButton('Start timer');

  expect(screen.getByText('Not confirmed yet. Still trying.')).toBeOnTheScreen();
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

it.each([
  ['before the start', []],
  ['while it runs', [createTimer()]],
])('warns %s that no contact can be reached', async (_description, timers) => {
  const entitlement = createEntitlement({ plan: 'free' });

  await renderTimerScreen({ contacts: [DAD], entitlement, timers });

  expect(screen.getByText('No contact can be reached')).toBeOnTheScreen();
});

it('offers Settings when location is blocked', async () => {
  const services = createFakeServices();
  services.permissions.setStatus('location', 'blocked');
  await renderTimerScreen({ services });

  await pressButton('Open Settings');

  expect(services.permissions.openedSettings).toEqual(['location']);
});

it.each([1, 2])('counts down at a font scale of %i', async fontScale => {
  mockWindow({ fontScale });
  await renderTimerScreen({ timers: [createTimer()] });

  await advanceTime(2_500);

  expect(screen.getByText('9:57')).toBeOnTheScreen();
});

it('gives a screen reader the time left in hours and minutes', async () => {
  await renderTimerScreen({ timers: [createTimer({ durationSec: 5_400 })] });

  expect(screen.getByRole('timer')).toHaveAccessibleName(
    '1 hour 30 minutes left. SOS goes out at 22:30',
  );
});

it('announces the new deadline after an extension', async () => {
  await renderTimerScreen({ timers: [createTimer()] });
  const announcements = recordAnnouncements();

  await pressButton('Add 15 minutes');

  expect(announcements).toContain('SOS goes out at 21:25');
});

it('warns in the last 2 minutes', async () => {
  await renderTimerScreen({ timers: [createTimer({ durationSec: 180 })] });

  await advanceTime(60_000);

  expect(screen.getByText('Your timer is about to run out')).toBeOnTheScreen();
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

describe('after a confirmed cancel', () => {
  beforeEach(async () => {
    await renderTimerScreen({ timers: [createTimer()] });
    await pressButton('Cancel timer');
  });

  it('says that no timer is running', () => {
    expect(screen.getByText('No timer is running')).toBeOnTheScreen();
  });

  it('shows no deadline', () => {
    expect(screen.queryByText(/^SOS would go out/)).toBeNull();
  });
});

it('shows no deadline beside a late cancel', async () => {
  const { store } = await renderTimerScreen();

  act(() => {
    store.dispatch(lateCancelConfirmed('timer-1'));
  });

  expect(screen.getByText('Cancelled too late')).toBeOnTheScreen();
  expect(screen.queryByText(/^SOS would go out/)).toBeNull();
});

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

it('offers no extra time once another phone’s timer has run out offline', async () => {
  const app = await renderTimerScreen({ timers: [createTimer({ durationSec: 60 })] });
  app.server.network = 'offline';

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: /^(Add|Stop)/ })).toHaveTextContent('Stop the alert');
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
