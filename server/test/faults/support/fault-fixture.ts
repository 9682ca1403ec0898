import { sql } from 'kysely';
import pLimit from 'p-limit';
import { pino } from 'pino';
import { assert, expect, onTestFailed, onTestFinished, vi } from 'vitest';
import { BUILT_SERVER_PATH, findServerUrl } from '../../../bench/support/processes.js';
import { postAlert } from '../../../bench/support/requests.js';
import {
  createUserIds,
  listContactAddresses,
  seedUsers,
} from '../../../bench/support/seed-users.js';
import { SlowSmtpListener, type EmailReceipt } from '../../../bench/support/slow-smtp-listener.js';
import { createDatabase, createPool } from '../../../src/db/database.js';
import { DEFAULT_SEND_LIMITS } from '../../../src/task-groups.js';
import { POLL_OPTIONS, startProgram } from '../../operations/support/programs.js';
import { createTestDatabase } from '../../support/test-database.js';

/** Per instance. It is the most duplicates that one interruption may cause. */
export const MAX_SENDS_IN_FLIGHT = DEFAULT_SEND_LIMITS.maxEmails;

/** The latest alerts are still pending when a fault that follows their POST begins. */
const CANCEL_WINDOW_REMAINING_MS = 3000;
const LOG_TAIL_LENGTH = 4000;
const SETTLE_POLL_OPTIONS = { timeout: 90_000, interval: 250 };

async function createDatabaseUrl() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return database.url;
}

/** Gives the test users with 5 contacts each, an SMTP listener and instances of the built server. */
export async function createFaultFixture(options: { userCount: number; databaseUrl?: string }) {
  const databaseUrl = options.databaseUrl ?? (await createDatabaseUrl());
  const pool = createPool(databaseUrl, 2, pino({ level: 'silent' }));
  const db = createDatabase(pool);
  const receipts: EmailReceipt[] = [];
  const smtp = new SlowSmtpListener(receipt => receipts.push(receipt));
  const settings = {
    DATABASE_URL: databaseUrl,
    SMTP_URL: await smtp.start(),
    MAIL_FROM: 'alerts@holdfast.example',
    PUBLIC_URL: 'https://holdfast.example',
    PORT: '0',
  };
  onTestFinished(async () => {
    smtp.stop();
    await pool.end();
  });
  const userIds = createUserIds(options.userCount);
  const addresses = listContactAddresses(userIds);
  await seedUsers(db, userIds);

  async function startInstance() {
    const program = startProgram(process.execPath, [BUILT_SERVER_PATH], { env: settings });
    onTestFailed(() => console.error(program.getOutput().slice(-LOG_TAIL_LENGTH)));
    const url = await vi.waitUntil(() => findServerUrl(program.getOutput()), POLL_OPTIONS);
    return { ...program, url };
  }

  /** Resolves once `instance` has accepted an alert from every user. */
  async function postAlerts(instance: { url: string }) {
    await pLimit(20).map(userIds, id => postAlert(instance.url, id, CANCEL_WINDOW_REMAINING_MS));
  }

  function listDeliveries() {
    return db
      .selectFrom('deliveries')
      .innerJoin('recipients', 'recipients.id', 'deliveries.recipientId')
      .select(['email', 'state', 'error', 'attemptCount', 'isInFlight'])
      .execute();
  }

  async function countSendsInFlight() {
    return (await listDeliveries()).filter(delivery => delivery.isInFlight).length;
  }

  /**
   * Lets a burst begin, then withholds SMTP replies so that `minCount` sends or more stay in
   * flight. Returns the function that resumes the replies.
   */
  async function holdSendsInFlight(minCount = MAX_SENDS_IN_FLIGHT) {
    await expect.poll(() => receipts.length, POLL_OPTIONS).toBeGreaterThan(MAX_SENDS_IN_FLIGHT);
    const resumeReplies = smtp.pauseReplies();
    await expect.poll(countSendsInFlight, POLL_OPTIONS).toBeGreaterThanOrEqual(minCount);
    return resumeReplies;
  }

  /** Counts the jobs that are due, locked or failed. Any of them could still send a duplicate. */
  async function countUnfinishedJobs() {
    const { rows } = await sql`
      select from graphile_worker.jobs where run_at <= ${new Date()} or attempts > 0
    `.execute(db);
    return rows.length;
  }

  /** Fails the test if a delivery or a job is stuck. Prints and returns the listener's counts. */
  async function waitUntilSettled() {
    const countFinishedDeliveries = async () =>
      (await listDeliveries()).filter(delivery => delivery.state !== 'queued').length;
    await expect.poll(countFinishedDeliveries, SETTLE_POLL_OPTIONS).toBe(addresses.length);
    await expect.poll(countUnfinishedJobs, SETTLE_POLL_OPTIONS).toBe(0);

    const deliveredCount = new Set(receipts.map(receipt => receipt.address)).size;
    const duplicateCount = receipts.length - deliveredCount;
    console.info(
      `Delivered ${deliveredCount} of ${addresses.length}, ${duplicateCount} duplicates`,
    );
    return { deliveredCount, duplicateCount };
  }

  /** Prints and returns the time from `startTimeMs` until the last repeated send arrived. */
  async function measureRecoveryMs(startTimeMs: number) {
    const repeatedAddresses = (await listDeliveries())
      .filter(delivery => delivery.attemptCount > 1)
      .map(delivery => delivery.email);
    const lastRepeat = receipts.findLast(receipt => repeatedAddresses.includes(receipt.address));
    assert(lastRepeat !== undefined, 'no send was repeated');
    const recoveryMs = lastRepeat.receivedAtMs - startTimeMs;
    console.info(`Repeated ${repeatedAddresses.length} sends within ${recoveryMs} ms`);
    return recoveryMs;
  }

  return {
    smtp,
    addresses,
    startInstance,
    postAlerts,
    listDeliveries,
    holdSendsInFlight,
    waitUntilSettled,
    measureRecoveryMs,
  };
}
