import type { Context } from '../context.js';
import type { Mailer } from '../messaging/mailer.js';
import type { MessageGateway } from '../messaging/message-gateway.js';
import type { TaskHandlers } from '../queue/tasks.js';
import { purgeDeletedAlerts } from './delete-alerts.js';
import { redialCall } from './deliveries/redial-call.js';
import { sendDelivery } from './deliveries/send-delivery.js';
import { createCallSender, createEmailSender, createTextSender } from './deliveries/senders.js';
import { dispatchPendingAlert } from './dispatch-alert.js';
import { expireAlert } from './end-alert.js';
import { sendLiveUpdate } from './live-updates.js';
import { escalateAlert } from './rounds.js';
import { startDueTurn } from './sequence.js';
import {
  DISPATCH_ALERT_TASK,
  ESCALATE_ALERT_TASK,
  EXPIRE_ALERT_TASK,
  PURGE_DELETED_ALERTS_TASK,
  REDIAL_CALL_TASK,
  SEND_LIVE_UPDATE_TASK,
  SEND_TASK_BY_CHANNEL,
  START_NEXT_TURN_TASK,
} from './task-names.js';

export function createAlertDeadlineTasks(context: Context): TaskHandlers {
  const { db } = context;
  return {
    [DISPATCH_ALERT_TASK]: alertId => dispatchPendingAlert(db, alertId),
    [START_NEXT_TURN_TASK]: alertId => startDueTurn(db, alertId),
    [ESCALATE_ALERT_TASK]: alertId => escalateAlert(db, alertId),
    [REDIAL_CALL_TASK]: deliveryId => redialCall(context, deliveryId),
    [SEND_LIVE_UPDATE_TASK]: alertId => sendLiveUpdate(db, alertId),
    [EXPIRE_ALERT_TASK]: alertId => expireAlert(db, alertId),
    [PURGE_DELETED_ALERTS_TASK]: userId => purgeDeletedAlerts(db, userId),
  };
}

export function createAlertEmailTasks(context: Context, mailer: Mailer): TaskHandlers {
  const sender = createEmailSender(context, mailer);
  return { [SEND_TASK_BY_CHANNEL.email]: deliveryId => sendDelivery(context, deliveryId, sender) };
}

export function createAlertTextTasks(context: Context, gateway: MessageGateway): TaskHandlers {
  const sender = createTextSender(context, gateway);
  return { [SEND_TASK_BY_CHANNEL.sms]: deliveryId => sendDelivery(context, deliveryId, sender) };
}

export function createAlertCallTasks(context: Context, gateway: MessageGateway): TaskHandlers {
  const sender = createCallSender(context, gateway);
  return { [SEND_TASK_BY_CHANNEL.call]: deliveryId => sendDelivery(context, deliveryId, sender) };
}
