import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';
import { detectMissedCheckIn } from './missed-check-ins.js';
import { DETECT_MISSED_CHECK_IN_TASK } from './schedule-rows.js';

export function createCheckInTasks({ db }: Context): TaskHandlers {
  return { [DETECT_MISSED_CHECK_IN_TASK]: userId => detectMissedCheckIn(db, userId) };
}
