import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession } from '../http/sessions.js';
import { getUser } from './get-user.js';
import { serializeUser, updateProfile } from './profile.js';
import { userUpdateSchema } from './schemas.js';

export function createUserRouter({ db }: Context): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(serializeUser(await getUser(db, userId)));
  });

  router.patch('/me', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const user = await updateProfile(db, userId, userUpdateSchema.parse(request.body));
    response.json(serializeUser(user));
  });

  return router;
}
