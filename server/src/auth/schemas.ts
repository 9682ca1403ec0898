import { z } from 'zod';
import { dropIfInvalid } from '../http/field-schemas.js';
import { emailSchema } from '../http/identity-schemas.js';
import { describeRoute } from '../http/openapi.js';
import { normalizeTypedNumber } from '../http/typed-text.js';
import {
  countryCodeSchema,
  emergencyNumberSchema,
  timeZoneSchema,
} from '../users/region-schemas.js';
import { userSchema } from '../users/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores the bytes after the 72nd. */
export const MAX_PASSWORD_BYTES = 72;

// Keyboards encode an accented letter in different ways, so passwords are normalised to NFC.
export const currentPasswordSchema = z
  .string('Enter your password.')
  .normalize('NFC')
  .min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string('Enter a password.')
  .normalize('NFC')
  .refine(password => [...password].length >= MIN_PASSWORD_LENGTH, 'Use at least 8 characters.')
  .refine(
    password => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
    'That password is too long. Use up to 72 letters, or fewer with accents or emoji.',
  );

const resetCodeSchema = z
  .string('Enter the 6-digit code from the email.')
  .overwrite(normalizeTypedNumber)
  .regex(/^\d{6}$/, 'Enter the 6-digit code from the email.');

/** The phone reports the region and the user can't correct it here, so invalid values are dropped. */
export const signUpInputSchema = z
  .object({
    email: emailSchema,
    password: newPasswordSchema,
    countryCode: dropIfInvalid(countryCodeSchema.optional()),
    emergencyNumber: dropIfInvalid(emergencyNumberSchema.optional()),
    timeZone: dropIfInvalid(timeZoneSchema.optional()),
  })
  .meta({ id: 'SignUpInput' });

export type SignUpInput = z.infer<typeof signUpInputSchema>;

export const signInInputSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInInput' });

export type SignInInput = z.infer<typeof signInInputSchema>;

export const resetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'ResetRequest' });

export const resetConfirmationSchema = z
  .object({ email: emailSchema, code: resetCodeSchema, password: newPasswordSchema })
  .meta({ id: 'ResetConfirmation' });

export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export type Session = z.infer<typeof sessionSchema>;

export const authRoutes = [
  describeRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account',
    isPublic: true,
    body: signUpInputSchema,
    status: 201,
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in',
    isPublic: true,
    body: signInInputSchema,
    response: sessionSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/reset',
    summary: 'Email a password reset code, if the account exists',
    isPublic: true,
    body: resetRequestSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/auth/reset/confirm',
    summary: 'Set a new password, revoke all tokens and sign in',
    isPublic: true,
    body: resetConfirmationSchema,
    response: sessionSchema,
  }),
  describeRoute({ method: 'post', path: '/auth/logout', summary: 'Revoke the request’s token' }),
];
