import { expect } from '@playwright/test';
import { updateSettings } from '../src/api/settingsApi';
import { listEmails, waitForEmail } from './support/mailbox';
import {
  holdSos,
  LONDON_MAP_URL,
  openApp,
  openSetting,
  pressButton,
  returnToHome,
  sendSos,
  updatePhone,
} from './support/phone';
import { test } from './support/test';
import { addContact, createUser, listServerAlerts } from './support/users';

/** Removes icon glyphs and the time of day, which can change between the preview and the SOS. */
function listComparableLines(text: string) {
  return text
    .replace(/\p{Private_Use}|\d\d:\d\d/gu, '')
    .split('\n')
    .filter(line => line !== '');
}

test('SOS without contacts says "Add a contact first" and creates no alert', async ({ page }) => {
  const user = await createUser();
  await openApp(page, user);

  await holdSos(page, 'There is nobody to alert yet.');

  await expect(page.getByRole('alert')).toContainText('Add a contact first');
  expect(await listServerAlerts(user)).toEqual([]);
});

test('the email holds the saved message and the location link', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await openSetting(page, /^Alert settings/);
  await page.getByRole('textbox', { name: 'Your message' }).fill('Walking home, please call');
  await pressButton(page, 'Save message');
  await expect(page.getByRole('alert')).toContainText('Message saved');
  await returnToHome(page);

  await sendSos(page);

  const text = await waitForEmail(contactEmail, 'Maya Lindqvist needs help');
  expect(text).toContain('Walking home, please call');
  expect(text).toContain(LONDON_MAP_URL);
});

test('every line of the message preview is in the email', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await updateSettings(user.client, { message: 'Walking home, please call' });
  await openApp(page, user);
  await openSetting(page, /^Alert settings/);
  // The preview has no role. It follows the row that holds its caption.
  const preview = page.getByText('What your contacts will read').locator('xpath=../../*[2]');
  await expect(preview).toContainText('Walking home, please call');
  const previewLines = listComparableLines(await preview.innerText());
  await returnToHome(page);

  await sendSos(page);

  const text = await waitForEmail(contactEmail, 'Maya Lindqvist needs help');
  expect(listComparableLines(text)).toEqual(
    expect.arrayContaining(previewLines.map(line => expect.stringContaining(line))),
  );
});

test('an alert goes out although the app is closed 1 s into the countdown', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await holdSos(page);

  await page.waitForTimeout(1_000);
  await page.close();

  expect(await waitForEmail(contactEmail, 'needs help')).toContain(LONDON_MAP_URL);
});

test('Cancel during the countdown sends nothing', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await holdSos(page);

  await pressButton(page, 'Cancel');
  await page.waitForTimeout(6_000);

  expect(await listServerAlerts(user)).toMatchObject([{ state: 'cancelled', deliveries: [] }]);
  expect(await listEmails(contactEmail)).toEqual([]);
});

test('reopening the app during an alert returns to it', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  await openApp(page, user);
  await holdSos(page);

  await page.reload();

  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
});

test('autodial opens the dialer with the emergency number', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  await openApp(page, user);
  await openSetting(page, /^Alert settings/);
  await page.getByRole('switch', { name: /^Emergency autodial/ }).click();
  await returnToHome(page);

  await sendSos(page);

  expect(await page.evaluate(() => window.phone.services.telephony.dialedNumbers)).toEqual(['999']);
});

test('in airplane mode the composer opens with the message, the link and all numbers', async ({
  page,
}) => {
  const user = await createUser();
  await addContact(user, { phone: '+447700900123' });
  await addContact(user, { name: 'Dad', phone: '+447700900456' });
  await updateSettings(user.client, { message: 'At Fox & Hound #2' });
  await openApp(page, user);
  await updatePhone(page, { network: 'airplane' });

  await holdSos(page);

  await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();
  expect(await page.evaluate(() => window.phone.services.telephony.composedMessages)).toEqual([
    {
      phoneNumbers: ['+447700900123', '+447700900456'],
      body: expect.stringContaining(`${LONDON_MAP_URL}\nAt Fox & Hound #2`),
    },
  ]);
});

test('an offline alert goes out after a restart, once the phone reconnects', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await updatePhone(page, { network: 'airplane' });
  await holdSos(page);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();

  await updatePhone(page, { network: 'online' });

  expect(await waitForEmail(contactEmail, 'needs help')).toContain(LONDON_MAP_URL);
});
