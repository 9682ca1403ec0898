import { Router } from 'express';
import type { Context } from '../context.js';
import { parseResourceId } from '../http/field-schemas.js';
import { requireSession } from '../http/sessions.js';
import { cancelTimer } from './cancel-timer.js';
import { runTimer } from './run-timer.js';
import { timerCancellationSchema, timerInputSchema } from './schemas.js';
import { listTimers, serializeTimer } from './timer-rows.js';

export function createTimerRouter({ db }: Context): Router {
  const router = Router();

  router.get('/timers', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const timers = await listTimers(db, userId);
    response.json(timers.map(serializeTimer));
  });

  router.put('/timers/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const key = { id: parseResourceId(request.params.id, 'timer'), userId };
    const cancellation = timerCancellationSchema.safeParse(request.body);
    const timer = cancellation.success
      ? await cancelTimer(db, key, cancellation.data)
      : await runTimer(db, key, timerInputSchema.parse(request.body));
    response.json(serializeTimer(timer));
  });

  return router;
}
