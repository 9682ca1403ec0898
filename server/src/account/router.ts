import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession, revokeOtherSessions } from '../http/sessions.js';
import { changePassword } from './change-password.js';
import { deleteAccount } from './delete-account.js';
import { createDeletionPageRouter } from './deletion-page.js';
import { requirePassword } from './require-password.js';
import { passwordChangeSchema, passwordInputSchema } from './schemas.js';

export function createAccountRouter(context: Context): Router {
  const { db } = context;
  const router = Router();

  router.put('/me/password', async (request, response) => {
    const session = await requireSession(db, request);
    await changePassword(context, session, passwordChangeSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/me/password/verify', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await requirePassword(context, userId, passwordInputSchema.parse(request.body).password);
    response.sendStatus(204);
  });

  router.delete('/me/other-sessions', async (request, response) => {
    await revokeOtherSessions(db, await requireSession(db, request));
    response.sendStatus(204);
  });

  router.delete('/me', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await requirePassword(context, userId, passwordInputSchema.parse(request.body).password);
    await deleteAccount(db, userId);
    response.sendStatus(204);
  });

  return router.use('/delete-account', createDeletionPageRouter(context));
}
