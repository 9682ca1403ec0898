import { z } from 'zod';
import { ageMsSchema, dateTimeSchema, idSchema } from '../http/field-schemas.js';
import { locationSchema, optionalLocationInputSchema } from '../http/location-schemas.js';
import { describeRoute } from '../http/openapi.js';

export const checkInSchema = z
  .object({
    id: idSchema,
    state: z.enum(['queued', 'sent', 'failed']),
    location: z.union([locationSchema, z.null()]),
    checkedInAt: dateTimeSchema,
    sentAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'CheckIn' });

export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInInputSchema = z
  .object({ id: idSchema, location: optionalLocationInputSchema, ageMs: ageMsSchema })
  .meta({ id: 'CheckInInput' });

export const checkInRoutes = [
  describeRoute({
    method: 'get',
    path: '/checkins',
    summary: 'List recent check-ins, newest first',
    response: z.array(checkInSchema),
  }),
  describeRoute({
    method: 'post',
    path: '/checkins',
    summary: 'Check in',
    body: checkInInputSchema,
    response: checkInSchema,
  }),
];
