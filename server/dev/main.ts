import { readConfig } from '../src/config.js';
import { createDatabase, createPool } from '../src/db/database.js';
import { createLogger } from '../src/logger.js';
import { createMailer } from '../src/messaging/mailer.js';
import { drainOnSignal, startServer } from '../src/server.js';
import { exitWithError } from '../src/startup-error.js';
import { getDevDatabaseUrl, getDevDatabaseName, prepareDatabase } from './databases.js';
import { createMailboxGateway } from './mailbox-gateway.js';
import { MAILBOX_SMTP_URL, MAILBOX_WEB_URL, startMailbox } from './mailbox.js';
import { devPurchaseVerifier } from './purchase-verifier.js';
import { SEED_ACCOUNTS, SEED_PASSWORD } from './seed/accounts.js';
import { seedDatabase } from './seed/seed-database.js';

async function main(): Promise<void> {
  const config = readConfig({
    DATABASE_URL: getDevDatabaseUrl(),
    MAIL_FROM: 'Holdfast <alerts@holdfast.test>',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 3000}`,
    LOG_LEVEL: 'warn',
    ...process.env,
    // Not overridable, so that the dev server never emails a real person.
    SMTP_URL: MAILBOX_SMTP_URL,
  });
  const logger = createLogger(config.LOG_LEVEL);

  await prepareDatabase(getDevDatabaseName());
  const db = createDatabase(createPool(config.DATABASE_URL, 1, logger));
  await seedDatabase(db);
  await db.destroy();

  await startMailbox();
  const gateway = createMailboxGateway(
    createMailer({ smtpUrl: config.SMTP_URL, from: config.MAIL_FROM, maxConnections: 5 }),
  );
  const server = await startServer({
    config,
    logger,
    gateway,
    purchaseVerifier: devPurchaseVerifier,
  });
  drainOnSignal(server, logger);

  const emails = SEED_ACCOUNTS.map(account => account.profile.email);
  console.log(`API      ${config.PUBLIC_URL}`);
  console.log(`Mailbox  ${MAILBOX_WEB_URL} (emails, texts and calls)`);
  console.log(`Sign in  ${emails.join(' or ')}, password ${SEED_PASSWORD}`);
}

await main().catch(exitWithError);
