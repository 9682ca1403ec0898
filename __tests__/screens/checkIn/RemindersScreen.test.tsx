import { screen } from '@testing-library/react-native';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import { listRequestBodies } from '../../support/mockApi';
import { pressButton, pressControl, renderApp } from '../../support/renderApp';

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

it('says that the missed check-in alert stays on without reminders', async () => {
  await renderApp({ initialScreen, schedule: createDailySchedule() });

  await pressControl('switch', /Remind me to check in/);

  expect(screen.getByText('You still need to check in')).toBeOnTheScreen();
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
