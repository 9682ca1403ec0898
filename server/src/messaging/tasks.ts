import type { Context } from '../context.js';
import type { Mailer } from './mailer.js';
import type { TaskHandlers } from '../queue/tasks.js';

export function createRoutineEmailTasks(_context: Context, _mailer: Mailer): TaskHandlers {
  return {};
}
