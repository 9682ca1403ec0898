import { z } from 'zod';
import { dateTimeSchema, idSchema, messageSchema } from '../http/field-schemas.js';
import { nameSchema, phoneInputSchema } from '../http/identity-schemas.js';
import { describeRoute } from '../http/openapi.js';
import { countryCodeSchema, emergencyNumberSchema, timeZoneSchema } from './region-schemas.js';

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable().describe('The callback number, in E.164.'),
    countryCode: z
      .string()
      .nullable()
      .describe('ISO 3166-1 alpha-2. Phone numbers without a calling code are read in it.'),
    emergencyNumber: z.string(),
    timeZone: z.string(),
    homeAddress: z.string(),
    accessNotes: z.string(),
    medicalNotes: z.string(),
    lastTestAlertAt: dateTimeSchema.nullable(),
    isDeletionPending: z.boolean().describe('The account is deleted once no alert is active.'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = z
  .object({
    countryCode: countryCodeSchema,
    emergencyNumber: emergencyNumberSchema,
    timeZone: timeZoneSchema,
    name: nameSchema,
    phone: phoneInputSchema.nullable(),
    homeAddress: messageSchema,
    accessNotes: messageSchema,
    medicalNotes: messageSchema,
  })
  .partial()
  .meta({ id: 'UserUpdate' });

export type UserUpdate = z.infer<typeof userUpdateSchema>;

export const userRoutes = [
  describeRoute({ method: 'get', path: '/me', summary: 'Get the profile', response: userSchema }),
  describeRoute({
    method: 'patch',
    path: '/me',
    summary: 'Update the profile',
    body: userUpdateSchema,
    response: userSchema,
  }),
];
