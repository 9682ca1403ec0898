import { addSeconds } from 'date-fns/addSeconds';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { Selectable, Updateable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Timers } from '../db/schema.generated.js';
import { createNotFoundError } from '../http/api-error.js';
import type { Timer } from './schemas.js';

const LISTED_TIMER_COUNT = 20;

export type TimerRow = Selectable<Timers>;

export type TimerKey = Pick<TimerRow, 'id' | 'userId'>;

interface NewTimer extends Omit<TimerRow, 'endsAt' | 'createdAt'> {
  /** How long ago the timer was started. */
  ageMs: number;
}

export function findTimer(db: Database, { id, userId }: TimerKey): Promise<TimerRow | undefined> {
  return db
    .selectFrom('timers')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

export function listTimers(db: Database, userId: string): Promise<TimerRow[]> {
  return db
    .selectFrom('timers')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(LISTED_TIMER_COUNT)
    .execute();
}

/** Throws a 404 if the id belongs to another user's timer. */
export function insertTimer(db: Database, { ageMs, ...values }: NewTimer): Promise<TimerRow> {
  const createdAt = new Date();
  const endsAt = addSeconds(subMilliseconds(createdAt, ageMs), values.durationSec);
  return db
    .insertInto('timers')
    .values({ ...values, endsAt, createdAt })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError('timer'));
}

export function updateTimer(
  db: Database,
  timerId: string,
  values: Updateable<Timers>,
): Promise<TimerRow> {
  return db
    .updateTable('timers')
    .set(values)
    .where('id', '=', timerId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Moves a running timer to a final state, and erases its note, location and source. */
export function endTimer(
  db: Database,
  timerId: string,
  state: 'cancelled' | 'fired',
): Promise<TimerRow> {
  return updateTimer(db, timerId, { state, note: '', location: null, sourceTokenHash: null });
}

export function serializeTimer(timer: TimerRow): Timer {
  return {
    id: timer.id,
    state: timer.state,
    durationSec: timer.durationSec,
    note: timer.note,
    endsAt: timer.endsAt.toISOString(),
    createdAt: timer.createdAt.toISOString(),
    serverTime: new Date().toISOString(),
  };
}
