import { z } from 'zod';
import { markOldLocation, type StoredLocation } from '../db/stored-location.js';
import { ageMsSchema, dateTimeSchema, dropIfInvalid } from './field-schemas.js';

export const locationInputSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    ageMs: dropIfInvalid(ageMsSchema),
    isApproximate: dropIfInvalid(z.boolean().default(false)),
    batteryPercent: dropIfInvalid(z.number().min(0).max(100).nullable().default(null)),
  })
  .meta({ id: 'LocationInput' });

type LocationInput = z.infer<typeof locationInputSchema>;

/** An impossible location is dropped, so that it never causes the refusal of a request. */
export const optionalLocationInputSchema = dropIfInvalid(
  z.union([locationInputSchema, z.null()]).default(null),
);

export const locationSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
    capturedAt: dateTimeSchema,
    isApproximate: z.boolean(),
    batteryPercent: z.number().nullable(),
  })
  .meta({ id: 'Location' }) satisfies z.ZodType<StoredLocation>;

export function createStoredLocation(input: LocationInput, now: Date): StoredLocation {
  const { ageMs, ...fields } = input;
  const capturedAt = new Date(now.getTime() - ageMs).toISOString();
  return markOldLocation({ ...fields, capturedAt }, now);
}
