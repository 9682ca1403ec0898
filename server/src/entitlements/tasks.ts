import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';

export function createEntitlementTasks(_context: Context): TaskHandlers {
  return {};
}
