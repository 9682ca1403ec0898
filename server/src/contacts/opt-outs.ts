import type { Database } from '../db/database.js';
import { formatUserName } from '../messaging/format.js';

export interface EmailOptOut {
  /** The display name of the user whose emails the opt-out concerns. */
  userName: string;
  address: string;
  isOptedOut: boolean;
}

export async function findEmailOptOut(db: Database, token: string): Promise<EmailOptOut | null> {
  const row = await db
    .selectFrom('contactAddresses')
    .innerJoin('users', 'users.id', 'contactAddresses.userId')
    .select(['name', 'email', 'address', 'optedOutAt'])
    .where('optOutToken', '=', token)
    .executeTakeFirst();
  return row === undefined
    ? null
    : { userName: formatUserName(row), address: row.address, isOptedOut: row.optedOutAt !== null };
}

/** Stops or resumes one user's emails to one address. Returns null for an unknown `token`. */
export async function setEmailOptOut(
  db: Database,
  token: string,
  isOptedOut: boolean,
): Promise<EmailOptOut | null> {
  const optOut = await findEmailOptOut(db, token);
  if (optOut === null) {
    return null;
  }
  await db
    .updateTable('contactAddresses')
    .set({ optedOutAt: isOptedOut ? new Date() : null })
    .where('optOutToken', '=', token)
    .execute();
  return { ...optOut, isOptedOut };
}

/** Stops or resumes every user's texts to the E.164 number `phone`. */
export async function setSmsOptOut(
  db: Database,
  phone: string,
  isOptedOut: boolean,
): Promise<void> {
  if (isOptedOut) {
    await db
      .insertInto('smsOptOuts')
      .values({ phone, createdAt: new Date() })
      .onConflict(conflict => conflict.doNothing())
      .execute();
  } else {
    await db.deleteFrom('smsOptOuts').where('phone', '=', phone).execute();
  }
}
