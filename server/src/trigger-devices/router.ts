import { Router } from 'express';
import type { Context } from '../context.js';
import { parseResourceId } from '../http/field-schemas.js';
import { requireSession } from '../http/sessions.js';
import { listDevices, pairDevice, removeDevice, updateDevice } from './paired-devices.js';
import { triggerDeviceInputSchema, triggerDeviceUpdateSchema } from './schemas.js';

export function createTriggerDeviceRouter({ db }: Context): Router {
  const router = Router();

  router.get('/trigger-devices', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await listDevices(db, userId));
  });

  router.post('/trigger-devices', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const input = triggerDeviceInputSchema.parse(request.body);
    response.status(201).json(await pairDevice(db, userId, input));
  });

  router.patch('/trigger-devices/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const deviceId = parseResourceId(request.params.id, 'button');
    const update = triggerDeviceUpdateSchema.parse(request.body);
    response.json(await updateDevice(db, userId, deviceId, update));
  });

  router.delete('/trigger-devices/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await removeDevice(db, userId, parseResourceId(request.params.id, 'button'));
    response.sendStatus(204);
  });

  return router;
}
