import type { Context } from '../context.js';
import type { Mailer } from '../messaging/mailer.js';
import type { MessageGateway } from '../messaging/message-gateway.js';
import type { TaskHandlers } from '../queue/tasks.js';

export function createAlertDeadlineTasks(_context: Context): TaskHandlers {
  return {};
}

export function createAlertEmailTasks(_context: Context, _mailer: Mailer): TaskHandlers {
  return {};
}

export function createAlertTextTasks(_context: Context, _gateway: MessageGateway): TaskHandlers {
  return {};
}

export function createAlertCallTasks(_context: Context, _gateway: MessageGateway): TaskHandlers {
  return {};
}
