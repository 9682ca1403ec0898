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
    const session = await requireSession(db, request);
    const id = parseResourceId(request.params.id, 'timer');
    const cancellation = timerCancellationSchema.safeParse(request.body);
    const timer = cancellation.success
      ? await cancelTimer(db, { id, userId: session.userId }, cancellation.data)
      : await runTimer(db, session, id, timerInputSchema.parse(request.body));
    response.json(serializeTimer(timer));
  });

  return router;
}
