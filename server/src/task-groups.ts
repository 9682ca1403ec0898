import { createAccountTasks } from './account/tasks.js';
import {
  createAlertCallTasks,
  createAlertDeadlineTasks,
  createAlertEmailTasks,
  createAlertTextTasks,
} from './alerts/tasks.js';
import { createCheckInTasks } from './check-ins/tasks.js';
import type { Context } from './context.js';
import { createEntitlementTasks } from './entitlements/tasks.js';
import type { Mailer } from './messaging/mailer.js';
import type { MessageGateway } from './messaging/message-gateway.js';
import { createRoutineEmailTasks } from './messaging/tasks.js';
import type { TaskGroup } from './queue/tasks.js';
import { createTimerTasks } from './timers/tasks.js';

export interface Senders {
  alertMailer: Mailer;
  /** Has its own SMTP connections, so that a backlog of check-ins never delays an alert. */
  routineMailer: Mailer;
  gateway: MessageGateway;
}

export function createTaskGroups(context: Context, senders: Senders): TaskGroup[] {
  const { alertMailer, routineMailer, gateway } = senders;
  return [
    {
      name: 'deadlines',
      concurrency: 10,
      pollIntervalMs: 100,
      handlers: {
        ...createAlertDeadlineTasks(context),
        ...createTimerTasks(context),
        ...createCheckInTasks(context),
      },
    },
    {
      name: 'emails',
      concurrency: 100,
      pollIntervalMs: 500,
      handlers: createAlertEmailTasks(context, alertMailer),
    },
    {
      name: 'texts',
      concurrency: 20,
      pollIntervalMs: 500,
      handlers: createAlertTextTasks(context, gateway),
    },
    {
      name: 'calls',
      concurrency: 20,
      pollIntervalMs: 500,
      handlers: createAlertCallTasks(context, gateway),
    },
    {
      name: 'routine',
      concurrency: 5,
      pollIntervalMs: 1000,
      handlers: {
        ...createRoutineEmailTasks(context, routineMailer),
        ...createEntitlementTasks(context),
        ...createAccountTasks(context),
      },
    },
  ];
}
