import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { db } from '../support/server.js';
import { advanceClockTo, createUserWithSchedule, sendCheckIn } from './support.js';

it('queues the deadline of a user who has checked in behind that of one who has not', async () => {
  const { user: checkedInUser } = await createUserWithSchedule();
  const { user: missingUser } = await createUserWithSchedule();
  await advanceClockTo('2027-01-16T10:00:00Z');

  await sendCheckIn(checkedInUser);

  const { rows } = await sql`
    select jsonb_object_keys(flags) as user_id, run_at from graphile_worker.jobs order by priority, id
  `.execute(db);
  expect(rows).toEqual([
    { userId: missingUser.id, runAt: new Date('2027-01-16T11:00:00Z') },
    { userId: checkedInUser.id, runAt: new Date('2027-01-16T11:00:00Z') },
  ]);
});
