import { z } from 'zod';
import { emailSchema } from '../http/identity-schemas.js';
import { describeRoute } from '../http/openapi.js';
import { regionInputSchema, userSchema } from '../users/schemas.js';

const MIN_PASSWORD_LENGTH = 8;
/** bcrypt ignores the bytes after the 72nd. */
const MAX_PASSWORD_BYTES = 72;

export const currentPasswordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.');

export const newPasswordSchema = z
  .string('Enter a password.')
  .refine(password => [...password].length >= MIN_PASSWORD_LENGTH, 'Use at least 8 characters.')
  .refine(
    password => Buffer.byteLength(password) <= MAX_PASSWORD_BYTES,
    'That password is too long. Use up to 72 letters, or fewer with accents or emoji.',
  );

export const signUpInputSchema = regionInputSchema
  .extend({ email: emailSchema, password: newPasswordSchema })
  .meta({ id: 'SignUpInput' });

export const signInInputSchema = z
  .object({ email: emailSchema, password: currentPasswordSchema })
  .meta({ id: 'SignInInput' });

export const resetRequestSchema = z.object({ email: emailSchema }).meta({ id: 'ResetRequest' });

export const resetConfirmationSchema = z
  .object({ email: emailSchema, code: z.string(), password: newPasswordSchema })
  .meta({ id: 'ResetConfirmation' });

export const sessionSchema = z
  .object({ token: z.string(), user: userSchema })
  .meta({ id: 'Session' });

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
