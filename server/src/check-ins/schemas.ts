import { z } from 'zod';
import { ageMsSchema, dateTimeSchema, dropIfInvalid, idSchema } from '../http/field-schemas.js';
import { locationSchema, optionalLocationInputSchema } from '../http/location-schemas.js';
import { describeRoute } from '../http/openapi.js';

const MAX_TIMES_PER_DAY = 6;

const checkInSchema = z
  .object({
    id: idSchema,
    state: z
      .enum(['queued', 'sent', 'failed'])
      .describe('Of its emails: `sent` once one is sent, `failed` when none can be.'),
    location: z.union([locationSchema, z.null()]),
    checkedInAt: dateTimeSchema,
    sentAt: dateTimeSchema.nullable(),
  })
  .meta({ id: 'CheckIn' });

export type CheckIn = z.infer<typeof checkInSchema>;

export const checkInInputSchema = z
  .object({
    id: idSchema,
    location: optionalLocationInputSchema,
    ageMs: dropIfInvalid(ageMsSchema),
  })
  .meta({ id: 'CheckInInput' });

export type CheckInInput = z.infer<typeof checkInInputSchema>;

const scheduleSettingsSchema = z.object({
  times: z
    .array(
      z.iso.time({ precision: -1, error: 'Enter a time such as 09:30.' }),
      'Choose at least one time.',
    )
    .min(1)
    .max(MAX_TIMES_PER_DAY, `Choose up to ${MAX_TIMES_PER_DAY} times a day.`)
    .overwrite(times => [...new Set(times)].sort())
    .describe('Times of day as HH:mm, in the time zone of the profile.'),
  weekdays: z
    .array(z.int('Choose days from Monday to Sunday.').min(1).max(7), 'Choose at least one day.')
    .min(1)
    .overwrite(weekdays => [...new Set(weekdays)].sort())
    .describe('ISO weekdays: 1 is Monday and 7 is Sunday.'),
  remindersEnabled: z.boolean('Turn reminders on or off.'),
  missedAlertEnabled: z.boolean('Turn the missed check-in alert on or off.'),
  graceMin: z.int('Choose a grace period between 15 minutes and 4 hours.').min(15).max(240),
  pausedUntil: z.iso
    .date('Choose a date.')
    .nullable()
    .describe('The local date on which the schedule resumes. Null when it is not paused.'),
});

export type ScheduleSettings = z.infer<typeof scheduleSettingsSchema>;

const checkInDueTimeSchema = z
  .object({
    dueAt: dateTimeSchema,
    windowOpensAt: dateTimeSchema.describe('A check-in made from this time on counts.'),
    alertsAt: dateTimeSchema
      .nullable()
      .describe('When the grace period ends. Null while the missed check-in alert is off.'),
    isCheckedIn: z.boolean().describe('A check-in already counts for this due time.'),
  })
  .meta({ id: 'CheckInDueTime' });

const checkInScheduleSchema = scheduleSettingsSchema
  .extend({
    timeZone: z.string().describe('The time zone of the profile.'),
    upcoming: z
      .array(checkInDueTimeSchema)
      .describe(
        'The next due times, soonest first, including any in its grace period. ' +
          'Empty while both reminders and the missed check-in alert are off.',
      ),
    serverTime: dateTimeSchema.describe('When this response was made.'),
  })
  .meta({ id: 'CheckInSchedule' });

export type CheckInSchedule = z.infer<typeof checkInScheduleSchema>;

export const checkInScheduleUpdateSchema = scheduleSettingsSchema
  .partial()
  .meta({ id: 'CheckInScheduleUpdate' });

export type CheckInScheduleUpdate = z.infer<typeof checkInScheduleUpdateSchema>;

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
  describeRoute({
    method: 'get',
    path: '/checkins/schedule',
    summary: 'Get the check-in schedule and its upcoming due times',
    response: checkInScheduleSchema,
  }),
  describeRoute({
    method: 'patch',
    path: '/checkins/schedule',
    summary: 'Update the check-in schedule',
    body: checkInScheduleUpdateSchema,
    response: checkInScheduleSchema,
  }),
];
