import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';
import type { Mailer } from './mailer.js';
import { SEND_ROUTINE_EMAIL_TASK, sendRoutineEmail } from './routine-email.js';

export function createRoutineEmailTasks(context: Context, mailer: Mailer): TaskHandlers {
  return { [SEND_ROUTINE_EMAIL_TASK]: emailId => sendRoutineEmail(context, mailer, emailId) };
}
