import { createAccountTasks } from './account/tasks.js';
import {
  createAlertCallTasks,
  createAlertDeadlineTasks,
  createAlertEmailTasks,
  createAlertTextTasks,
} from './alerts/tasks.js';
import { createCheckInTasks } from './check-ins/tasks.js';
import { cleanUpDatabase } from './clean-up.js';
import type { Context } from './context.js';
import { createEntitlementTasks } from './entitlements/tasks.js';
import type { Mailer } from './messaging/mailer.js';
import type { MessageGateway } from './messaging/message-gateway.js';
import { createRoutineEmailTasks } from './messaging/tasks.js';
import type { TaskGroup } from './queue/tasks.js';
import { createTimerTasks } from './timers/tasks.js';

interface Senders {
  alertMailer: Mailer;
  /** Has its own SMTP connections, so that a backlog of check-ins never delays an alert. */
  routineMailer: Mailer;
  gateway: MessageGateway;
}

/** How many alert emails and calls one instance has in progress at most. */
interface SendLimits {
  maxEmails: number;
  maxCalls: number;
}

/** With the routine connections, `maxEmails` stays under Postfix's limit of 50 per client. */
export const DEFAULT_SEND_LIMITS: SendLimits = { maxEmails: 40, maxCalls: 20 };
export const ROUTINE_CONCURRENCY = 5;

export function createTaskGroups(
  context: Context,
  senders: Senders,
  limits = DEFAULT_SEND_LIMITS,
): TaskGroup[] {
  const { alertMailer, routineMailer, gateway } = senders;
  return [
    {
      name: 'deadlines',
      concurrency: 10,
      pollIntervalMs: 100,
      handlers: {
        ...createAlertDeadlineTasks(context),
        ...createTimerTasks(context),
      },
    },
    {
      // Users choose round hours, so thousands of these jobs can be due in the same second.
      name: 'check-ins',
      concurrency: 2,
      pollIntervalMs: 1000,
      handlers: createCheckInTasks(context),
    },
    {
      name: 'emails',
      concurrency: limits.maxEmails,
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
      concurrency: limits.maxCalls,
      pollIntervalMs: 500,
      handlers: createAlertCallTasks(context, gateway),
    },
    {
      name: 'routine',
      concurrency: ROUTINE_CONCURRENCY,
      pollIntervalMs: 1000,
      handlers: {
        ...createRoutineEmailTasks(context, routineMailer),
        ...createEntitlementTasks(context),
        ...createAccountTasks(context),
      },
      dailyTasks: { clean_up_database: () => cleanUpDatabase(context) },
    },
  ];
}
