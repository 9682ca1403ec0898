import { format } from 'date-fns/format';
import { checkIn } from '../../../src/store/checkIns/checkInsThunks';
import { clearSession } from '../../../src/store/session/sessionThunks';
import { startThunk } from '../../support/alerts';
import { createDailySchedule } from '../../support/fakeCheckInServer';
import {
  advanceTime,
  startApplication,
  type TestApplication,
} from '../../support/startApplication';

/** Returns the scheduled notifications, soonest first, as in `15 Jan 22:00 Time to check in`. */
function listNotifications({ services }: TestApplication) {
  return services.notifications
    .listScheduled()
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .map(({ timestampMs, title }) => `${format(timestampMs, 'd MMM HH:mm')} ${title}`);
}

it('reminds at the due time and warns before the grace period ends', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });

  expect(listNotifications(app).slice(0, 2)).toEqual([
    '15 Jan 22:00 Time to check in',
    '15 Jan 22:45 Are you OK?',
  ]);
});

it('warns even with reminders off', async () => {
  const app = await startApplication({
    schedule: createDailySchedule({ remindersEnabled: false }),
  });

  expect(listNotifications(app)[0]).toBe('15 Jan 22:45 Are you OK?');
});

it('still reminds after 10 weeks without the app running', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });

  jest.setSystemTime(new Date('2027-03-26T12:00:00Z'));

  expect(listNotifications(app)[0]).toBe('26 Mar 22:00 Time to check in');
});

it('drops the reminder and the warning that a check-in counts for', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });

  await startThunk(app, checkIn());

  expect(listNotifications(app)[0]).toBe('16 Jan 22:00 Time to check in');
});

it('keeps the same weekday of later weeks after an early check-in', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });

  await startThunk(app, checkIn());

  expect(listNotifications(app)).toEqual(
    expect.arrayContaining(['22 Jan 22:00 Time to check in', '12 Mar 22:00 Time to check in']),
  );
});

it('keeps the reminder after a check-in before its window', async () => {
  const app = await startApplication({ schedule: createDailySchedule({}, '2027-01-16T09:00:00Z') });

  await startThunk(app, checkIn());

  expect(listNotifications(app)[0]).toBe('16 Jan 09:00 Time to check in');
});

it('keeps only the warning while the check-in is unconfirmed', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });
  app.server.network = 'offline';

  await startThunk(app, checkIn());

  expect(listNotifications(app)[0]).toBe('15 Jan 22:45 Your check-in isn’t sent yet');
});

it('removes a displayed reminder after a check-in', async () => {
  const app = await startApplication({ schedule: createDailySchedule({}, '2027-01-15T21:01:00Z') });
  await advanceTime(120_000);
  expect(app.services.notifications.listDisplayed()).toHaveLength(1);

  await startThunk(app, checkIn());

  expect(app.services.notifications.listDisplayed()).toEqual([]);
});

describe('during a pause of more than a week', () => {
  function startPaused() {
    return startApplication({
      schedule: createDailySchedule({ pausedUntil: '2027-02-01' }, '2027-02-01T22:00:00Z'),
    });
  }

  it('schedules nothing that repeats, because iOS would start it at once', async () => {
    const app = await startPaused();

    expect(
      app.services.notifications.listScheduled().filter(({ repeatsWeekly }) => repeatsWeekly),
    ).toEqual([]);
  });

  it('stays within the limit of iOS', async () => {
    const app = await startPaused();

    expect(listNotifications(app)).toHaveLength(60);
  });
});

it('removes every notification at sign-out', async () => {
  const app = await startApplication({ schedule: createDailySchedule() });

  await startThunk(app, clearSession());

  expect(listNotifications(app)).toEqual([]);
});
