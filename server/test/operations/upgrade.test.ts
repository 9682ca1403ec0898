/// <reference types="vite/client" />
import { Kysely, Migrator, PostgresDialect, type Migration } from 'kysely';
import { pino } from 'pino';
import { expect, it, onTestFinished } from 'vitest';
import { dropDatabase, getDatabaseUrl, runAdminQuery } from '../../dev/databases.js';
import { createPool } from '../../src/db/database.js';

/** The keys are file names. Node cannot import these files without Vitest. */
const MIGRATIONS = import.meta.glob<Migration>('./*.ts', { base: '../../migrations', eager: true });
const LAST_MIGRATION_OF_1_0_0 = './0005-instance-heartbeats.ts';

const ROWS_OF_1_0_0 = `
  insert into users (email, password_hash, created_at) values ('maya@example.com', 'hash', now());
  insert into alerts (id, user_id, reason, mode, message, location, triggered_at, created_at)
    select gen_random_uuid(), id, 'button', 'sequential', 'Walking home',
      '{"lat": 51.5007, "lng": -0.1246}', now(), now()
    from users;
  insert into timers (id, user_id, state, duration_sec, note, ends_at, created_at)
    select gen_random_uuid(), id, 'running', 600, 'Canal path', now(), now() from users;
`;

async function createReleasedDatabase() {
  const name = `holdfast_upgrade_${process.pid}`;
  await runAdminQuery(`create database ${name}`);
  const pool = createPool(getDatabaseUrl(name), 2, pino({ level: 'silent' }));
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(name);
  });
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  await migrator.migrateTo(LAST_MIGRATION_OF_1_0_0);
  await pool.query(ROWS_OF_1_0_0);
  return { pool, migrator };
}

it.each([
  ['alerts', { source_token_hash: null, follows_ending: false }],
  ['timers', { source_token_hash: null }],
])('keeps the %s of a 1.0.0 database whole', async (table, addedColumns) => {
  const { pool, migrator } = await createReleasedDatabase();
  const { rows: originalRows } = await pool.query(`select * from ${table}`);

  await migrator.migrateToLatest();

  const { rows } = await pool.query(`select * from ${table}`);
  expect(rows).toEqual([{ ...originalRows[0], ...addedColumns }]);
});

it('joins the recipients that one contact has in a 1.0.0 alert', async () => {
  const { pool, migrator } = await createReleasedDatabase();
  await pool.query(`
    insert into contacts (user_id, name, email, use_email, use_sms, use_call, receives_check_in,
        sort_order, created_at)
      select id, 'Sam', 'sam@example.com', true, false, false, false, 0, now() from users;
    insert into recipients (alert_id, contact_id, sort_order, name)
      select alerts.id, contacts.id, generate_series(0, 1), 'Sam' from alerts, contacts;
  `);

  await migrator.migrateToLatest();

  const { rows } = await pool.query<{ id: string }>('select * from recipients order by sort_order');
  expect(rows).toMatchObject([{ first_recipient_id: null }, { first_recipient_id: rows[0]?.id }]);
});
