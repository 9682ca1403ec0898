import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession, revokeSession } from '../http/sessions.js';
import { confirmReset } from './confirm-reset.js';
import { requestReset } from './request-reset.js';
import {
  resetConfirmationSchema,
  resetRequestSchema,
  signInInputSchema,
  signUpInputSchema,
} from './schemas.js';
import { signIn } from './sign-in.js';
import { signUp } from './sign-up.js';

export function createAuthRouter(context: Context): Router {
  const { db } = context;
  const router = Router();

  router.post('/auth/signup', async (request, response) => {
    const input = signUpInputSchema.parse(request.body);
    response.status(201).json(await signUp(context, input, request.ip));
  });

  router.post('/auth/login', async (request, response) => {
    response.json(await signIn(context, signInInputSchema.parse(request.body), request.ip));
  });

  router.post('/auth/reset', async (request, response) => {
    await requestReset(context, resetRequestSchema.parse(request.body).email);
    response.sendStatus(204);
  });

  router.post('/auth/reset/confirm', async (request, response) => {
    response.json(await confirmReset(context, resetConfirmationSchema.parse(request.body)));
  });

  router.post('/auth/logout', async (request, response) => {
    await revokeSession(db, await requireSession(db, request));
    response.sendStatus(204);
  });

  return router;
}
