import { screen } from '@testing-library/react-native';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import { createContact } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';

describe('Check-in', () => {
  const initialScreen = { name: 'CheckIn' } as const;

  it.each([
    ['time', 'Last check-in today, 21:00'],
    ['state', 'Sent'],
  ])('shows the %s of a check-in', async (_description, expectedText) => {
    await renderApp({ initialScreen });

    await pressButton("I'm OK");
    await advanceTime(8_000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('removes the button after a press, so that a second tap sends nothing', async () => {
    await renderApp({ initialScreen });

    await pressButton("I'm OK");

    expect(screen.queryByRole('button', { name: "I'm OK" })).toBeNull();
  });

  it('says that an offline check-in does not yet prevent the alert', async () => {
    const app = await renderApp({ initialScreen, schedule: createDailySchedule() });
    app.server.network = 'offline';

    await pressButton("I'm OK");
    await advanceTime(2_000);

    expect(
      screen.getByText(/If it isn’t sent by 23:00, your contacts will be alerted/),
    ).toBeOnTheScreen();
  });

  it('shows an error when no contact gets check-ins', async () => {
    await renderApp({ initialScreen, contacts: [createContact({ receivesCheckIn: false })] });

    await pressButton("I'm OK");

    expect(screen.getByText('Your check-in wasn’t sent')).toBeOnTheScreen();
  });

  it('leads from the error to choosing a contact', async () => {
    const app = await renderApp({
      initialScreen,
      contacts: [createContact({ receivesCheckIn: false })],
    });
    app.api.onPatch('/contacts/contact-1').reply(200, createContact());
    await pressButton("I'm OK");

    await pressButton('Choose a contact');
    await pressButton(/Sam Okafor/);

    expect(listRequestBodies(app.api, 'patch', '/contacts/contact-1')).toMatchObject([
      { receivesCheckIn: true },
    ]);
  });

  it('gives the deadline during the grace period', async () => {
    await renderApp({ initialScreen, schedule: createDailySchedule({}, '2027-01-15T20:30:00Z') });

    expect(
      screen.getByText('If you don’t, your contacts will be alerted at 21:30.'),
    ).toBeOnTheScreen();
  });

  it('turns on the missed check-in alert with a grace period', async () => {
    const app = await renderApp({ initialScreen });
    await pressControl('switch', /Tell contacts if I miss one/);
    await pressControl('radio', '2 hours');

    await pressButton('Turn on');

    expect(app.server.schedule).toMatchObject({ missedAlertEnabled: true, graceMin: 120 });
  });

  it('pauses until a date', async () => {
    const app = await renderApp({ initialScreen, schedule: createDailySchedule() });
    app.services.views.setPickedDate(new Date('2027-01-25T00:00:00'));

    await pressButton(/Pause until a date/);
    await pressButton('Confirm date');

    expect(screen.getByText('Starts again on Monday 25 January')).toBeOnTheScreen();
  });

  it('resumes a paused schedule', async () => {
    const app = await renderApp({
      initialScreen,
      schedule: createDailySchedule({ pausedUntil: '2027-01-25' }),
    });

    await pressButton('Resume');

    expect(app.server.schedule.pausedUntil).toBeNull();
  });
});

describe('Reminders', () => {
  const initialScreen = { name: 'Reminders' } as const;

  it('saves the times and the days together', async () => {
    const app = await renderApp({ initialScreen });
    await pressControl('switch', /Remind me to check in/);
    app.services.views.setPickedDate(new Date('2027-01-15T07:30:00'));
    await pressButton(/Add a time/);
    await pressButton('Confirm time');
    await pressControl('checkbox', 'Sunday');

    await pressButton('Save');

    expect(listRequestBodies(app.api, 'patch', '/checkins/schedule')).toEqual([
      {
        remindersEnabled: true,
        times: ['07:30', '09:00'],
        weekdays: [1, 2, 3, 4, 5, 6],
        graceMin: 60,
      },
    ]);
  });

  it('asks for at least one day', async () => {
    await renderApp({ initialScreen, schedule: createDailySchedule({ weekdays: [1] }) });

    await pressControl('checkbox', 'Monday');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  });

  it('turns reminders on when a time is set', async () => {
    const app = await renderApp({ initialScreen });
    app.services.views.setPickedDate(new Date('2027-01-15T07:30:00'));

    await pressButton('Change 09:00');
    await pressButton('Confirm time');

    expect(screen.getByRole('switch', { name: /Remind me to check in/ })).toBeChecked();
  });

  it('says when saving fails', async () => {
    const app = await renderApp({ initialScreen });
    app.server.network = 'offline';

    await pressButton('Save');

    expect(screen.getByText(/^Can’t reach Holdfast/)).toBeOnTheScreen();
  });

  it('keeps the changes when saving fails', async () => {
    const app = await renderApp({ initialScreen });
    await pressControl('checkbox', 'Sunday');
    app.server.network = 'offline';

    await pressButton('Save');

    expect(screen.getByRole('checkbox', { name: 'Sunday' })).not.toBeChecked();
  });
});

it('shows the next due time on Home', async () => {
  await renderApp({ schedule: createDailySchedule() });

  expect(screen.getByText('Due today, 22:00')).toBeOnTheScreen();
});

it('leads from Home to a late check-in', async () => {
  await renderApp({ schedule: createDailySchedule({}, '2027-01-15T20:30:00Z') });

  await pressButton(/^Please check in now/);

  expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
});
