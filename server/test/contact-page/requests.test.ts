import { sql } from 'kysely';
import supertest from 'supertest';
import { expect, it } from 'vitest';
import { sendAlert } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import {
  addPendingPhoto,
  createUserWithContacts,
  getPage,
  sendLinkedAlert,
} from '../support/pages.js';
import { db, httpServer, takeMessages } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';

const PRIVACY_HEADERS = {
  'cache-control': 'no-store',
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex, nofollow',
};

async function readAllTables() {
  const tables = await db.introspection.getTables();
  const results = await Promise.all(
    tables.map(({ schema, name }) =>
      sql`select * from ${sql.table(`${schema}.${name}`)}`.execute(db),
    ),
  );
  return results.map(({ rows }) => rows);
}

/** Fetches `startPaths`, and every local path that their pages name, with HEAD and GET. */
async function crawlPaths(startPaths: string[]) {
  const paths = new Set(startPaths);
  for (const path of paths) {
    await supertest(httpServer).head(path).expect(200);
    const { text = '' } = await getPage(path).expect(200);
    text.match(/(?<=(href|src|action)=")\/[^"]+/g)?.forEach(linkedPath => paths.add(linkedPath));
  }
  return [...paths];
}

it('changes nothing when every link in every message is fetched', async () => {
  const user = await createUser({ plan: 'monthly' });
  await createContact(user, { phone: '+447700900123', sendIntroduction: true });
  await addPendingPhoto(user);
  await sendAlert(user);
  await advanceClock(360_000);
  const { emails, texts } = takeMessages();
  const messages = [
    ...emails.map(({ html }) => html),
    ...[...emails, ...texts].map(({ text }) => text),
  ];
  const linkedPaths = messages.join(' ').match(/(?<=https:\/\/holdfast\.example)[^\s"]+/g) ?? [];
  const tablesBefore = await readAllTables();

  const fetchedPaths = await crawlPaths(linkedPaths);

  expect(await readAllTables()).toEqual(tablesBefore);
  expect(fetchedPaths.map(path => path.replace(/\w{32}/, 'token')).sort()).toEqual([
    '/a/token',
    '/a/token/photo',
    '/a/token/photo.jpg',
    '/a/token/resolve',
    '/assets/icon.svg',
    '/assets/live-updates.js',
    '/assets/page.css',
    '/opt-out/token',
  ]);
});

it('loads in under 30 kB with every text at its limit', async () => {
  const longText = 'ж'.repeat(300);
  const user = await createUserWithContacts({
    name: 'ж'.repeat(100),
    homeAddress: longText,
    accessNotes: longText,
    medicalNotes: longText,
  });
  const alert = await sendLinkedAlert(user, { reason: 'timer', message: longText, note: longText });

  const page = await getPage(alert.samPath).expect(200);
  const assetPaths = new Set(page.text.match(/\/assets\/[^"]+/g));
  const assets = await Promise.all([...assetPaths].map(path => getPage(path).expect(200)));

  const byteCounts = [page, ...assets].map(response => Number(response.get('Content-Length')));
  expect(byteCounts.reduce((total, byteCount) => total + byteCount)).toBeLessThan(30_000);
});

it.each(['', '/resolve', '/photo', '/photo.jpg'])(
  'forbids caching, indexing and referrers at the link + "%s"',
  async suffix => {
    const user = await createUserWithContacts();
    await addPendingPhoto(user);
    const alert = await sendLinkedAlert(user);

    const response = await getPage(`${alert.samPath}${suffix}`);

    expect(response).toMatchObject({ status: 200, headers: PRIVACY_HEADERS });
  },
);

it('lets a browser cache the stylesheet', async () => {
  const response = await getPage('/assets/page.css').expect(200);

  expect(response.get('Cache-Control')).toBe('max-age=600');
});

it('allows nothing inline or from another host, and does not upgrade forms to HTTPS', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const response = await getPage(alert.samPath);

  expect(response.get('Content-Security-Policy')?.split('; ')).toEqual([
    "default-src 'none'",
    "style-src 'self'",
    "script-src 'self'",
    "img-src 'self'",
    "connect-src 'self'",
    "form-action 'self'",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ]);
});

it('answers a request that fails with a page that says what to do', async () => {
  const { status, text } = await getPage('/a/%E0%A4');

  expect(status).toBe(400);
  expect(text).toContain('don’t wait for this page');
});
