import type { CheckInInput } from '../../../src/api/types';
import { selectLastCheckIn } from '../../../src/store/checkIns/checkInSelectors';
import { selectCheckInRefusal, selectSchedule } from '../../../src/store/checkIns/checkInsSlice';
import { checkIn } from '../../../src/store/checkIns/checkInsThunks';
import { selectIsPinPromptOpen } from '../../../src/store/pin/pinSlice';
import { refreshUser } from '../../../src/store/session/userThunks';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { getCurrentPhase, startThunk } from '../../support/alerts';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import { createAlert, createContact } from '../../support/fixtures';
import { listRequestBodies } from '../../support/mockApi';
import { DURESS_PIN, runWithPin, startWithPins } from '../../support/pins';
import {
  advanceTime,
  crashAndRestartApplication,
  restartApplication,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

function listPostedCheckIns({ api }: TestApplication) {
  return listRequestBodies<CheckInInput>(api, 'post', '/checkins');
}

it('posts the location', async () => {
  const app = await startApplication();

  await startThunk(app, checkIn());

  expect(listPostedCheckIns(app)).toMatchObject([{ location: { lat: 51.5007, lng: -0.1246 } }]);
});

it('waits at most a second for a fix', async () => {
  const app = await startApplication();
  app.services.location.setPosition(null);

  await startThunk(app, checkIn());
  await advanceTime(1_000);

  expect(listPostedCheckIns(app)).toMatchObject([{ location: null }]);
});

it('survives a crash during the wait for a fix', async () => {
  const app = await startApplication();
  await advanceTime(100);
  app.services.location.setPosition(null);
  await startThunk(app, checkIn());

  await crashAndRestartApplication(app);

  expect(app.server.checkIns).toHaveLength(1);
});

it('is queued while the server has sent no email', async () => {
  const app = await startApplication();

  await startThunk(app, checkIn());

  expect(selectLastCheckIn(app.store.getState())?.state).toBe('queued');
});

it('is sent once a poll finds that the server has sent an email', async () => {
  const app = await startApplication();
  await startThunk(app, checkIn());

  await advanceTime(2_000);

  expect(selectLastCheckIn(app.store.getState())?.state).toBe('sent');
});

it('sends an offline check-in after a restart, with the time that it was made', async () => {
  const app = await startApplication();
  app.server.network = 'offline';
  await startThunk(app, checkIn());

  app.server.network = 'online';
  await restartApplication(app, 3_600_000);

  expect(app.server.checkIns).toMatchObject([{ checkedInAt: '2027-01-15T21:00:00.000Z' }]);
});

it('is refused offline when no contact gets check-ins', async () => {
  const app = await startApplication({ contacts: [createContact({ receivesCheckIn: false })] });
  app.server.network = 'offline';

  await startThunk(app, checkIn());

  expect(selectCheckInRefusal(app.store.getState())?.code).toBe('no_check_in_contacts');
});

it('is posted without such a contact while it can prevent an alert', async () => {
  const app = await startApplication({
    contacts: [createContact({ receivesCheckIn: false })],
    schedule: createDailySchedule(),
  });

  await startThunk(app, checkIn());

  expect(listPostedCheckIns(app)).toHaveLength(1);
});

it('waits for the PIN while a timer runs', async () => {
  const app = await startWithPins();
  await startThunk(app, startTimer(600));

  await startThunk(app, checkIn());

  expect(listPostedCheckIns(app)).toEqual([]);
});

it('asks for the PIN once a grace period has ended, before the app has seen its alert', async () => {
  const app = await startWithPins({ schedule: createDailySchedule({}, '2027-01-15T20:01:00Z') });
  app.server.network = 'offline';
  await advanceTime(61_000);

  await startThunk(app, checkIn());

  expect(selectIsPinPromptOpen(app.store.getState())).toBe(true);
});

it('is queued offline after the duress PIN, as after the safety PIN', async () => {
  const app = await startWithPins();
  await startThunk(app, startTimer(600));
  app.server.network = 'offline';

  await runWithPin(app, DURESS_PIN, checkIn());

  expect(selectLastCheckIn(app.store.getState())?.state).toBe('queued');
});

it('finds a missed check-in alert while the app is open', async () => {
  const app = await startApplication({ schedule: createDailySchedule({}, '2027-01-15T20:01:00Z') });
  await advanceTime(61_000);
  app.server.alerts.push(createAlert({ reason: 'missed_checkin' }));
  app.server.schedule = createDailySchedule({}, '2027-01-16T20:01:00Z');

  await advanceTime(5_000);

  expect(getCurrentPhase(app)).toBe('active');
});

it('reloads the schedule when the time zone of the profile changes', async () => {
  const app = await startApplication();
  app.services.device.setTimeZone('Europe/Berlin');
  app.server.user.timeZone = 'Europe/Berlin';
  app.server.schedule.timeZone = 'Europe/Berlin';

  await startThunk(app, refreshUser());

  expect(selectSchedule(app.store.getState())?.timeZone).toBe('Europe/Berlin');
});
