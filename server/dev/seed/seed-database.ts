import { hashPassword } from '../../src/auth/passwords.js';
import { addContact } from '../../src/contacts/add-contact.js';
import type { Database } from '../../src/db/database.js';
import { grantPlan } from '../../src/entitlements/grant-plan.js';
import { updateAlertSettings } from '../../src/settings/alert-settings.js';
import { findUserByEmail } from '../../src/users/get-user.js';
import { insertUser } from '../../src/users/insert-user.js';
import { SEED_ACCOUNTS, SEED_PASSWORD, type SeedAccount } from './accounts.js';
import { insertHistory } from './history.js';

async function insertAccount(db: Database, account: SeedAccount): Promise<void> {
  const { profile, plan, message, contacts } = account;
  const passwordHash = await hashPassword(SEED_PASSWORD);
  const { id: userId } = await db
    .transaction()
    .execute(transaction => insertUser(transaction, { ...profile, passwordHash }));
  await updateAlertSettings(db, userId, { message });
  if (plan !== 'free') {
    await grantPlan(db, userId, plan);
  }
  for (const contact of contacts) {
    await addContact(db, userId, contact);
  }
  await insertHistory(db, userId, account);
}

/** Creates each seed account that does not exist. An existing account keeps its changes. */
export async function seedDatabase(db: Database): Promise<void> {
  for (const account of SEED_ACCOUNTS) {
    if (!(await findUserByEmail(db, account.profile.email))) {
      await insertAccount(db, account);
    }
  }
}
