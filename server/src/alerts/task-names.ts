import type { Channel } from '../db/schema.generated.js';

export const DISPATCH_ALERT_TASK = 'dispatch_alert';
export const START_NEXT_TURN_TASK = 'start_next_turn';
export const ESCALATE_ALERT_TASK = 'escalate_alert';
export const REDIAL_CALL_TASK = 'redial_call';
export const SEND_LIVE_UPDATE_TASK = 'send_live_update';
export const EXPIRE_ALERT_TASK = 'expire_alert';
export const PURGE_DELETED_ALERTS_TASK = 'purge_deleted_alerts';

export const SEND_TASK_BY_CHANNEL: Record<Channel, string> = {
  email: 'send_alert_email',
  sms: 'send_alert_text',
  call: 'place_alert_call',
};
