import { z } from 'zod';
import { ageMsSchema, dateTimeSchema, idSchema, messageSchema } from '../http/field-schemas.js';
import { optionalLocationInputSchema } from '../http/location-schemas.js';
import { describeRoute } from '../http/openapi.js';

const MIN_DURATION_SEC = 60;
const MAX_DURATION_SEC = 24 * 60 * 60;

export const timerSchema = z
  .object({
    id: idSchema,
    state: z
      .enum(['running', 'cancelled', 'fired'])
      .describe('A fired timer has raised an alert with the same id.'),
    durationSec: z.int(),
    note: z.string().describe('Empty once the timer has ended.'),
    endsAt: dateTimeSchema,
    createdAt: dateTimeSchema,
    serverTime: dateTimeSchema.describe('When this response was made.'),
  })
  .meta({ id: 'Timer' });

export type Timer = z.infer<typeof timerSchema>;

export const timerInputSchema = z
  .object({
    state: z.enum(['running', 'cancelled'], 'Start or cancel the timer.'),
    durationSec: z
      .int('Choose a time between 1 minute and 24 hours.')
      .min(MIN_DURATION_SEC)
      .max(MAX_DURATION_SEC)
      .describe('From the start, whose age is `ageMs`, and including any extensions.'),
    location: optionalLocationInputSchema,
    ageMs: ageMsSchema,
    note: messageSchema.optional(),
  })
  .meta({ id: 'TimerInput' });

export type TimerInput = z.infer<typeof timerInputSchema>;

/** Accepts a cancel whatever its other fields hold, because refusing it would raise a false alarm. */
export const timerCancellationSchema = z.object({
  state: z.literal('cancelled'),
  durationSec: timerInputSchema.shape.durationSec.catch(MIN_DURATION_SEC),
  ageMs: ageMsSchema.catch(0),
});

export type TimerCancellation = z.infer<typeof timerCancellationSchema>;

export const timerRoutes = [
  describeRoute({
    method: 'get',
    path: '/timers',
    summary: 'List recent timers, newest first',
    response: z.array(timerSchema),
  }),
  describeRoute({
    method: 'put',
    path: '/timers/{id}',
    summary: 'Start, extend or cancel a timer, or update its location',
    body: timerInputSchema,
    response: timerSchema,
  }),
];
