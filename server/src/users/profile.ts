import type { Database } from '../db/database.js';
import { parsePhoneField } from '../http/phone-number.js';
import { getUser, type UserRow } from './get-user.js';
import type { User, UserUpdate } from './schemas.js';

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

export async function updateProfile(
  db: Database,
  userId: string,
  update: UserUpdate,
): Promise<UserRow> {
  const user = await getUser(db, userId);
  if (Object.keys(update).length === 0) {
    return user;
  }
  const countryCode = update.countryCode ?? user.countryCode;
  const phone = update.phone === undefined ? undefined : parsePhoneField(update.phone, countryCode);
  return db
    .updateTable('users')
    .set({ ...update, phone })
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
