import type { Insertable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Users } from '../db/schema.generated.js';
import type { UserRow } from './get-user.js';

/** Inserts a user with default alert settings and the free plan. */
export async function insertUser(
  transaction: Database,
  values: Omit<Insertable<Users>, 'createdAt'>,
): Promise<UserRow> {
  const user = await transaction
    .insertInto('users')
    .values({ ...values, createdAt: new Date() })
    .returningAll()
    .executeTakeFirstOrThrow();
  await transaction.insertInto('alertSettings').values({ userId: user.id }).execute();
  await transaction.insertInto('entitlements').values({ userId: user.id }).execute();
  return user;
}
