import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession } from '../http/sessions.js';
import { getAlertSettings, updateAlertSettings } from './alert-settings.js';
import { alertSettingsUpdateSchema } from './schemas.js';

export function createSettingsRouter({ db }: Context): Router {
  const router = Router();

  router.get('/settings', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await getAlertSettings(db, userId));
  });

  router.patch('/settings', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await updateAlertSettings(db, userId, alertSettingsUpdateSchema.parse(request.body));
    response.json(await getAlertSettings(db, userId));
  });

  return router;
}
