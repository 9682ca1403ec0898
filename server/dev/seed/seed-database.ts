import bcrypt from 'bcrypt';
import { addMonths } from 'date-fns';
import type { Selectable } from 'kysely';
import type { Database } from '../../src/db/database.js';
import { createRandomToken } from '../../src/db/random-token.js';
import type { Contacts } from '../../src/db/schema.generated.js';
import { insertUser } from '../../src/users/insert-user.js';
import { SEED_ACCOUNTS, SEED_PASSWORD, type SeedAccount, type SeedContact } from './accounts.js';

async function insertContacts(
  transaction: Database,
  userId: string,
  contacts: SeedContact[],
): Promise<Selectable<Contacts>[]> {
  const createdAt = new Date();
  const addresses = contacts
    .flatMap(({ phone, email }) => [phone, email])
    .filter(address => address !== null);
  await transaction
    .insertInto('contactAddresses')
    .values(
      addresses.map(address => ({ userId, address, optOutToken: createRandomToken(), createdAt })),
    )
    .execute();
  return transaction
    .insertInto('contacts')
    .values(
      contacts.map((contact, sortOrder) => ({
        ...contact,
        userId,
        sortOrder,
        useSms: contact.phone !== null,
        useCall: contact.phone !== null,
        useEmail: contact.email !== null,
        createdAt,
      })),
    )
    .returningAll()
    .execute();
}

async function insertAccount(transaction: Database, account: SeedAccount): Promise<void> {
  const { profile, plan, message } = account;
  const passwordHash = await bcrypt.hash(SEED_PASSWORD, 10);
  const { id: userId } = await insertUser(transaction, { ...profile, passwordHash });
  await transaction
    .updateTable('alertSettings')
    .set({ message })
    .where('userId', '=', userId)
    .execute();
  if (plan !== 'free') {
    await transaction
      .updateTable('entitlements')
      .set({ plan, expiresAt: addMonths(new Date(), 1), source: 'dev-store' })
      .where('userId', '=', userId)
      .execute();
  }
  await insertContacts(transaction, userId, account.contacts);
}

/** Creates each seed account that does not exist. An existing account keeps its changes. */
export async function seedDatabase(db: Database): Promise<void> {
  for (const account of SEED_ACCOUNTS) {
    const existingUser = await db
      .selectFrom('users')
      .select('id')
      .where('email', '=', account.profile.email)
      .executeTakeFirst();
    if (existingUser === undefined) {
      await db.transaction().execute(transaction => insertAccount(transaction, account));
    }
  }
}
