import type { Database } from '../db/database.js';
import { parsePhoneField } from '../http/phone-number.js';
import { getUser, type UserRow } from './get-user.js';
import { runWithUserLock } from './lock-user.js';
import type { User, UserUpdate } from './schemas.js';

/** Runs in the transaction that has written the new time zone and holds the user's lock. */
export type TimeZoneListener = (
  transaction: Database,
  userId: string,
  previousTimeZone: string,
) => Promise<void>;

export function serializeUser(user: UserRow): User {
  return {
    id: user.id,
    email: user.email,
    name: user.name,
    phone: user.phone,
    countryCode: user.countryCode,
    emergencyNumber: user.emergencyNumber,
    timeZone: user.timeZone,
    homeAddress: user.homeAddress,
    accessNotes: user.accessNotes,
    medicalNotes: user.medicalNotes,
    lastTestAlertAt: user.lastTestAlertAt?.toISOString() ?? null,
    isDeletionPending: user.deletionRequestedAt !== null,
    createdAt: user.createdAt.toISOString(),
  };
}

export function updateProfile(
  db: Database,
  userId: string,
  update: UserUpdate,
  onTimeZoneChange: TimeZoneListener,
): Promise<UserRow> {
  if (Object.keys(update).length === 0) {
    return getUser(db, userId);
  }
  return runWithUserLock(db, userId, async transaction => {
    const previous = await getUser(transaction, userId);
    const countryCode = update.countryCode ?? previous.countryCode;
    const phone =
      update.phone === undefined ? previous.phone : parsePhoneField(update.phone, countryCode);
    const user = await transaction
      .updateTable('users')
      .set({ ...update, phone })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow();
    if (user.timeZone !== previous.timeZone) {
      await onTimeZoneChange(transaction, userId, previous.timeZone);
    }
    return user;
  });
}
