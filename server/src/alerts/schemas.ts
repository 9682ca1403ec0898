import { z } from 'zod';
import { ageMsSchema, dropIfInvalid, idSchema, MAX_MESSAGE_LENGTH } from '../http/field-schemas.js';
import { locationInputSchema, optionalLocationInputSchema } from '../http/location-schemas.js';
import { describeRoute } from '../http/openapi.js';
import { cleanText } from '../http/typed-text.js';
import { alertPageSchema, alertReasonSchema, alertSchema } from './response-schemas.js';

const userResolutionSchema = z
  .enum(['cancelled', 'stopped', 'safe'])
  .meta({ id: 'UserResolution' });

export type UserResolution = z.infer<typeof userResolutionSchema>;

/** Cuts overlong text and drops a value of another type, so that the alert is never refused. */
const clampedTextSchema = dropIfInvalid(
  z
    .string()
    .overwrite(text => [...cleanText(text)].slice(0, MAX_MESSAGE_LENGTH).join(''))
    .optional(),
);

export const alertInputSchema = z
  .object({
    id: idSchema,
    reason: alertReasonSchema,
    location: optionalLocationInputSchema,
    ageMs: dropIfInvalid(ageMsSchema),
    message: clampedTextSchema.describe('Defaults to the message in the alert settings.'),
    note: clampedTextSchema.describe('The note of a timer that the phone fired.'),
    photoUrl: dropIfInvalid(z.string().optional()).describe(
      'Has no effect: the server attaches the photo that is pending at dispatch.',
    ),
    resolution: dropIfInvalid(z.union([userResolutionSchema, z.null()]).default(null)),
    resolutionAgeMs: dropIfInvalid(ageMsSchema),
    followsEnding: dropIfInvalid(z.boolean().default(false)).describe(
      'True while the ending of another alert is unconfirmed. Such an alert is never merged.',
    ),
  })
  .meta({ id: 'AlertInput' });

export type AlertInput = z.infer<typeof alertInputSchema>;

export const endingInputSchema = z
  .object({ ageMs: dropIfInvalid(ageMsSchema) })
  .meta({ id: 'EndingInput' });

export const locationUpdateSchema = z
  .object({ location: locationInputSchema })
  .meta({ id: 'LocationUpdate' });

export const alertQuerySchema = z.object({
  cursor: z.string().optional(),
  filter: z.enum(['all', 'active']).default('all'),
});

export type AlertQuery = z.infer<typeof alertQuerySchema>;

export const alertRoutes = [
  describeRoute({
    method: 'post',
    path: '/alerts',
    summary: 'Raise an alert. A duplicate trigger returns the active alert, with its own id.',
    body: alertInputSchema,
    response: alertSchema,
  }),
  describeRoute({
    method: 'get',
    path: '/alerts',
    summary: 'List alerts, newest first, 20 to a page',
    query: alertQuerySchema,
    response: alertPageSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/alerts',
    summary: 'Delete every alert that has ended',
  }),
  describeRoute({
    method: 'get',
    path: '/alerts/{id}',
    summary: 'Get an alert',
    response: alertSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/alerts/{id}',
    summary: 'Delete an alert that has ended',
  }),
  describeRoute({
    method: 'post',
    path: '/alerts/{id}/cancel',
    summary: 'Cancel an alert. After dispatch this acts as stop.',
    body: endingInputSchema,
    response: alertSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/alerts/{id}/stop',
    summary: 'End an alert as a false alarm',
    body: endingInputSchema,
    response: alertSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/alerts/{id}/safe',
    summary: 'End an alert because the user is safe',
    body: endingInputSchema,
    response: alertSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/alerts/{id}/location',
    summary: 'Post a fix for all active alerts. It is ignored if other devices raised them.',
    body: locationUpdateSchema,
    response: alertSchema,
  }),
];
