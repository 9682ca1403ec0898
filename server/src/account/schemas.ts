import { z } from 'zod';
import { currentPasswordSchema, newPasswordSchema } from '../auth/schemas.js';
import { describeRoute } from '../http/openapi.js';

export const passwordInputSchema = z
  .object({ password: currentPasswordSchema })
  .meta({ id: 'PasswordInput' });

export const passwordChangeSchema = z
  .object({ password: currentPasswordSchema, newPassword: newPasswordSchema })
  .meta({ id: 'PasswordChange' });

export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export const accountRoutes = [
  describeRoute({
    method: 'put',
    path: '/me/password',
    summary: 'Change the password and revoke the other tokens. A wrong password is a 403.',
    body: passwordChangeSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/me/password/verify',
    summary: 'Check the password. A wrong password is a 403.',
    body: passwordInputSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/me/other-sessions',
    summary: 'Revoke every token except the request’s',
  }),
  describeRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account and its data, as soon as no alert is active',
    body: passwordInputSchema,
  }),
];
