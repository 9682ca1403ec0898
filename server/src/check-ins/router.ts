import { Router } from 'express';
import type { Context } from '../context.js';
import { requireSession } from '../http/sessions.js';
import { listCheckIns } from './list-check-ins.js';
import { recordCheckIn } from './record-check-in.js';
import { getSchedule } from './schedule-rows.js';
import { serializeSchedule } from './schedule.js';
import { checkInInputSchema, checkInScheduleUpdateSchema } from './schemas.js';
import { updateSchedule } from './update-schedule.js';

export function createCheckInRouter(context: Context): Router {
  const { db } = context;
  const router = Router();

  router.get('/checkins', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await listCheckIns(db, userId));
  });

  router.post('/checkins', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await recordCheckIn(context, userId, checkInInputSchema.parse(request.body)));
  });

  router.get('/checkins/schedule', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(serializeSchedule(await getSchedule(db, userId), new Date()));
  });

  router.patch('/checkins/schedule', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const update = checkInScheduleUpdateSchema.parse(request.body);
    response.json(serializeSchedule(await updateSchedule(db, userId, update), new Date()));
  });

  return router;
}
