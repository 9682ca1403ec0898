import { screen } from '@testing-library/react-native';
import { refreshPermissions } from '../../../src/store/device/permissionThunks';
import { startThunk } from '../../support/alerts';
import { mockContactRoutes } from '../../support/contacts';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import { createContact } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { fillField, pressButton, pressControl, renderApp } from '../../support/renderApp';
import { advanceTime } from '../../support/startApplication';
import { mockWindow } from '../../support/window';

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

it('sends check-ins to a contact who is added from the sheet', async () => {
  mockContactRoutes(await renderApp({ initialScreen, contacts: [] }));
  await pressButton('Choose a contact');
  await pressButton('Add a contact');
  await fillField('Name', 'Ruth');
  await fillField('Email', 'ruth@example.com');

  await pressButton('Save contact');

  expect(screen.getByText('Emails Ruth with your location')).toBeOnTheScreen();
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

it('returns to the missed check-in question after the times are changed', async () => {
  const app = await renderApp({ initialScreen });
  await pressControl('switch', /Tell contacts if I miss one/);
  await pressButton(/Change the times/);
  await pressButton('Save');

  await pressButton('Turn on');

  expect(app.server.schedule.missedAlertEnabled).toBe(true);
});

it('shows the last check-in above the next due time with large text', async () => {
  mockWindow({ fontScale: 2 });

  await renderApp({ initialScreen, schedule: createDailySchedule() });

  expect(screen.getAllByText(/^(No check-ins yet|Next due)/)[0]).toHaveTextContent(
    'No check-ins yet',
  );
});

it('offers the location prompt while the system still allows one', async () => {
  const app = await renderApp({ initialScreen });
  app.services.permissions.setStatus('location', 'requestable');
  await startThunk(app, refreshPermissions());

  await pressButton('Allow location');

  expect(screen.getByText('Emails Sam with your location')).toBeOnTheScreen();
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

it('shows the next due time on Home', async () => {
  await renderApp({ schedule: createDailySchedule() });

  expect(screen.getByText('Due today, 22:00')).toBeOnTheScreen();
});

it('leads from Home to a late check-in', async () => {
  await renderApp({ schedule: createDailySchedule({}, '2027-01-15T20:30:00Z') });

  await pressButton(/^Please check in now/);

  expect(screen.getByRole('button', { name: "I'm OK" })).toBeOnTheScreen();
});
