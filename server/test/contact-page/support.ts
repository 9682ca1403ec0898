import { millisecondsInDay } from 'date-fns/constants';
import { advanceClockWithoutJobs, runDueJobs } from '../support/clock.js';
import { smtp } from '../support/server.js';

export async function expireActiveAlerts() {
  advanceClockWithoutJobs(millisecondsInDay);
  await runDueJobs();
  smtp.takeEmails();
}
