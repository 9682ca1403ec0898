import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';
import { createNotFoundError } from './api-error.js';
import { cleanText } from './typed-text.js';

export const MAX_NAME_LENGTH = 100;
export const MAX_MESSAGE_LENGTH = 300;

const MAX_AGE_MS = 365 * millisecondsInDay;

/** Swift prints UUIDs in upper case and PostgreSQL in lower case. */
export const idSchema = z.guid().toLowerCase();

export const dateTimeSchema = z.iso.datetime();

export const channelSchema = z.enum(['sms', 'call', 'email']).meta({ id: 'Channel' });

/** A phone whose clock was changed can report any age, so the value is clamped, not refused. */
export const ageMsSchema = z
  .number()
  .overwrite(ageMs => Math.min(Math.max(ageMs, 0), MAX_AGE_MS))
  .default(0)
  .describe('How long ago it happened. The server subtracts this from its own clock.');

/** Returns a schema for users' text, with `maxLength` counted in Unicode code points. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite(cleanText)
    .refine(text => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`)
    .meta({ maxLength });
}

export const messageSchema = createTextSchema(MAX_MESSAGE_LENGTH);

/** Returns the UUID in a path parameter. A malformed one is a 404, like an unknown one. */
export function parseResourceId(value: unknown, resourceName: string): string {
  const { data: id } = idSchema.safeParse(value);
  if (id === undefined) {
    throw createNotFoundError(resourceName);
  }
  return id;
}

/** Returns a schema that treats an invalid value of the optional field `schema` as absent. */
export function dropIfInvalid<Schema extends z.ZodType>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  return z.preprocess(value => (schema.safeParse(value).success ? value : undefined), schema);
}
