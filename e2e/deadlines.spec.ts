import { expect, type Page } from '@playwright/test';
import { updateSettings } from '../src/api/settingsApi';
import { listEmails, waitForEmail } from './support/mailbox';
import { openApp, pressButton, sendSos } from './support/phone';
import { test } from './support/test';
import {
  addContact,
  createUser,
  getLatestAlert,
  listServerAlerts,
  purchasePlan,
} from './support/users';

const MINUTE_TIMEOUT_MS = 80_000;

async function startOneMinuteTimer(page: Page) {
  await pressButton(page, /^Timer/);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('textbox', { name: 'Hours' }).fill('0');
  await page.getByRole('textbox', { name: 'Minutes' }).fill('1');
  await pressButton(page, 'Start timer');
  await expect(page.getByText('Timer is set')).toBeVisible();
}

test('one by one, the second contact is tried 60 s after the first', async ({ page }) => {
  const user = await createUser();
  await purchasePlan(user, 'monthly');
  await addContact(user, { phone: '+447700900123' });
  await addContact(user, { name: 'Priya Nair', phone: '+447700900456' });
  await addContact(user, { name: 'Dad', phone: '+447700900789' });
  await updateSettings(user.client, { mode: 'sequential', sequentialWaitSec: 60 });
  await openApp(page, user);

  await sendSos(page);

  await expect(page.getByRole('group', { name: /^Priya Nair.*Text: Delivered/ })).toBeVisible({
    timeout: MINUTE_TIMEOUT_MS,
  });
  const texts = (await getLatestAlert(user)).deliveries.filter(({ channel }) => channel === 'sms');
  const attemptTimesMs = texts.flatMap(({ attemptedAt }) =>
    attemptedAt ? Date.parse(attemptedAt) : [],
  );
  expect(attemptTimesMs).toHaveLength(2);
  expect((Math.max(...attemptTimesMs) - Math.min(...attemptTimesMs)) / 1000).toBeCloseTo(60, -1);
});

test('a one-minute timer sends an SOS with the reason timer', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  await openApp(page, user);

  await startOneMinuteTimer(page);

  await expect(page.getByRole('group', { name: 'Sam Okafor. Email: Sent' })).toBeVisible({
    timeout: MINUTE_TIMEOUT_MS,
  });
  expect(await listServerAlerts(user)).toMatchObject([{ reason: 'timer' }]);
});

test('a timer sends an SOS with the app closed', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await startOneMinuteTimer(page);

  await page.close();

  await waitForEmail(contactEmail, 'needs help', MINUTE_TIMEOUT_MS);
  expect(await listServerAlerts(user)).toMatchObject([
    { reason: 'timer', location: { lat: 51.5007 } },
  ]);
});

test('a cancelled timer sends nothing', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await startOneMinuteTimer(page);

  await pressButton(page, 'Cancel timer');
  await page.waitForTimeout(62_000);

  expect(await listServerAlerts(user)).toEqual([]);
  expect(await listEmails(contactEmail)).toEqual([]);
});
