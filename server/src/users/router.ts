import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession } from '../http/sessions.js';
import { getUser } from './get-user.js';
import { serializeUser, updateProfile, type TimeZoneListener } from './profile.js';
import { userUpdateSchema } from './schemas.js';

export function createUserRouter({ db }: Context, onTimeZoneChange: TimeZoneListener): Router {
  const router = Router();

  router.get('/me', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(serializeUser(await getUser(db, userId)));
  });

  router.patch('/me', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const update = userUpdateSchema.parse(request.body);
    response.json(serializeUser(await updateProfile(db, userId, update, onTimeZoneChange)));
  });

  return router;
}
