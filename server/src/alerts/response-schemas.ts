import { z } from 'zod';
import { channelSchema, dateTimeSchema, idSchema } from '../http/field-schemas.js';
import { locationSchema } from '../http/location-schemas.js';
import { SEND_ERROR_CODES } from '../messaging/send-error.js';
import { sendModeSchema } from '../settings/schemas.js';

export const alertReasonSchema = z
  .enum([
    'button',
    'timer',
    'voice',
    'earphone',
    'bluetooth',
    'widget',
    'message_ext',
    'missed_checkin',
    'test',
    'duress',
  ])
  .meta({ id: 'AlertReason' });

const alertStateSchema = z
  .enum(['pending', 'dispatching', 'sent', 'partial', 'failed', 'cancelled', 'resolved'])
  .meta({ id: 'AlertState' });

const alertResolutionSchema = z
  .enum(['cancelled', 'stopped', 'safe', 'checked_in', 'contact', 'expired'])
  .meta({ id: 'AlertResolution' });

const deliveryStateSchema = z
  .enum(['queued', 'sent', 'delivered', 'failed', 'skipped'])
  .meta({ id: 'DeliveryState' });

const deliveryErrorSchema = z
  .enum([...SEND_ERROR_CODES, 'plan_restricted', 'opted_out', 'alert_ended', 'contact_deleted'])
  .meta({ id: 'DeliveryError' });

const deliverySchema = z
  .object({
    id: idSchema,
    alertId: idSchema,
    recipientId: idSchema,
    contactId: idSchema.nullable(),
    channel: channelSchema,
    round: z.int().describe('1 at dispatch; 2 and 3 when nobody has responded.'),
    state: deliveryStateSchema,
    providerId: z.string().nullable(),
    error: z.union([deliveryErrorSchema, z.null()]),
    attemptedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Delivery' });

export type Delivery = z.infer<typeof deliverySchema>;

const recipientSchema = z
  .object({
    id: idSchema,
    contactId: idSchema.nullable().describe('Null once the contact is deleted.'),
    firstRecipientId: idSchema
      .optional()
      .describe('For an address added during the alert, the first recipient of the same contact.'),
    name: z.string(),
    startsAt: dateTimeSchema
      .nullable()
      .describe('In sequential mode, when the text and call are due. Null once they have started.'),
    respondedAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'Recipient' });

export type Recipient = z.infer<typeof recipientSchema>;

export const alertSchema = z
  .object({
    id: idSchema,
    reason: alertReasonSchema,
    state: alertStateSchema,
    mode: sendModeSchema,
    message: z.string(),
    note: z.string().describe('The note of the timer that raised the alert.'),
    location: z.union([locationSchema, z.null()]).describe('The latest fix.'),
    photoUrl: z.string().nullable(),
    triggeredAt: dateTimeSchema,
    createdAt: dateTimeSchema.describe('When the server received the alert.'),
    cancelWindowRemainingMs: z.number(),
    dispatchedAt: dateTimeSchema.nullable(),
    resolvedAt: dateTimeSchema.nullable().describe('Null while the alert is active.'),
    resolution: z.union([alertResolutionSchema, z.null()]),
    resolvedByName: z.string().nullable().describe('The contact who ended the alert.'),
    recipients: z.array(recipientSchema).describe('In contact order. Empty before dispatch.'),
    deliveries: z
      .array(deliverySchema)
      .describe('The SOS messages, oldest first. A redial or a further round adds more.'),
    serverTime: dateTimeSchema.describe('When this response was made.'),
  })
  .meta({ id: 'Alert' });

export type Alert = z.infer<typeof alertSchema>;

export const alertPageSchema = z
  .object({ alerts: z.array(alertSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AlertPage' });

export type AlertPage = z.infer<typeof alertPageSchema>;
