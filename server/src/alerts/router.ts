import { Router, type RequestHandler } from 'express';
import type { Context } from '../context.js';
import type { Database } from '../db/database.js';
import { parseResourceId } from '../http/field-schemas.js';
import { createStoredLocation } from '../http/location-schemas.js';
import { requireSession } from '../http/sessions.js';
import { receiveFix } from './apply-fix.js';
import { deleteAlert, deleteEndedAlerts } from './delete-alerts.js';
import { receiveEnding } from './end-alert.js';
import { getOwnAlert } from './find-alert.js';
import { listAlerts } from './list-alerts.js';
import { receiveAlert } from './receive-alert.js';
import {
  alertInputSchema,
  alertQuerySchema,
  endingInputSchema,
  locationUpdateSchema,
  type UserResolution,
} from './schemas.js';
import { serializeAlert } from './serialize-alerts.js';

function createEndingHandler(db: Database, resolution: UserResolution): RequestHandler {
  return async (request, response) => {
    const { userId } = await requireSession(db, request);
    const triggerId = parseResourceId(request.params.id, 'alert');
    const { ageMs } = endingInputSchema.parse(request.body ?? {});
    const pressedAt = new Date(Date.now() - ageMs);
    const alert = await receiveEnding(db, userId, { triggerId, resolution, pressedAt });
    response.json(await serializeAlert(db, alert));
  };
}

export function createAlertRouter({ db }: Context): Router {
  const router = Router();

  router.post('/alerts', async (request, response) => {
    const session = await requireSession(db, request);
    const alert = await receiveAlert(db, session, alertInputSchema.parse(request.body));
    response.json(await serializeAlert(db, alert));
  });

  router.post('/alerts/:id/cancel', createEndingHandler(db, 'cancelled'));
  router.post('/alerts/:id/stop', createEndingHandler(db, 'stopped'));
  router.post('/alerts/:id/safe', createEndingHandler(db, 'safe'));

  router.post('/alerts/:id/location', async (request, response) => {
    const session = await requireSession(db, request);
    const alertId = parseResourceId(request.params.id, 'alert');
    const { location } = locationUpdateSchema.parse(request.body);
    const alert = await receiveFix(
      db,
      session,
      alertId,
      createStoredLocation(location, new Date()),
    );
    response.json(await serializeAlert(db, alert));
  });

  router.get('/alerts', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await listAlerts(db, userId, alertQuerySchema.parse(request.query)));
  });

  router.get('/alerts/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const alert = await getOwnAlert(db, userId, parseResourceId(request.params.id, 'alert'));
    response.json(await serializeAlert(db, alert));
  });

  router.delete('/alerts', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await deleteEndedAlerts(db, userId);
    response.sendStatus(204);
  });

  router.delete('/alerts/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await deleteAlert(db, userId, parseResourceId(request.params.id, 'alert'));
    response.sendStatus(204);
  });

  return router;
}
