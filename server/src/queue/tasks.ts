import type { TaskList } from 'graphile-worker';
import { z } from 'zod';

const payloadSchema = z.object({ rowId: z.string() });

/** Handlers by task name. */
export type TaskHandlers = Record<string, (rowId: string) => Promise<void>>;

/** Tasks that share worker slots. A backlog in one group never delays another group. */
export interface TaskGroup {
  name: string;
  concurrency: number;
  /** The longest time by which a scheduled job starts late. */
  pollIntervalMs: number;
  handlers: TaskHandlers;
  /** By task name. Each runs once a day, on one instance. */
  dailyTasks?: Record<string, () => Promise<void>>;
}

export function createTaskList(handlers: TaskHandlers): TaskList {
  return Object.fromEntries(
    Object.entries(handlers).map(([task, handleJob]) => [
      task,
      (payload: unknown) => handleJob(payloadSchema.parse(payload).rowId),
    ]),
  );
}
