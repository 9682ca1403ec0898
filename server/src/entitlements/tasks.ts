import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';
import { SEND_PASS_REMINDER_TASK, sendPassReminder } from './pass-reminder.js';

export function createEntitlementTasks({ db }: Context): TaskHandlers {
  return { [SEND_PASS_REMINDER_TASK]: userId => sendPassReminder(db, userId) };
}
