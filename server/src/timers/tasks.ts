import type { Context } from '../context.js';
import type { TaskHandlers } from '../queue/tasks.js';
import { FIRE_TIMER_TASK, handleTimerDeadline } from './fire-timer.js';

export function createTimerTasks({ db }: Context): TaskHandlers {
  return { [FIRE_TIMER_TASK]: timerId => handleTimerDeadline(db, timerId) };
}
