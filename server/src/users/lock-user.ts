import type { Database } from '../db/database.js';

/**
 * Runs `operation` in a transaction that holds the user's row lock. Every change to a user's
 * alerts, timers and check-ins takes this lock, so concurrent requests and jobs apply in turn.
 */
export function runWithUserLock<Result>(
  db: Database,
  userId: string,
  operation: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async transaction => {
    await transaction
      .selectFrom('users')
      .select('id')
      .where('id', '=', userId)
      .forNoKeyUpdate()
      .execute();
    return operation(transaction);
  });
}
