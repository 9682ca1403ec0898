import { expect } from '@playwright/test';
import { listContacts } from '../src/api/contactsApi';
import { listEmails, waitForEmail } from './support/mailbox';
import { LONDON_MAP_URL, openApp, openTab, pressButton, sendSos } from './support/phone';
import { test } from './support/test';
import {
  addContact,
  createEmailAddress,
  createUser,
  getLatestAlert,
  PASSWORD,
} from './support/users';

const SMALL_PHONE_HEIGHT = 568;
const KEYBOARD_HEIGHT = 250;

test('a new user signs up, adds a contact and sends an SOS', async ({ page }) => {
  const contactEmail = createEmailAddress();
  await page.goto('/phone.html');
  await pressButton(page, /Create an account/);
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Password' }).fill(PASSWORD);
  await pressButton(page, 'Create account');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor Haddad');
  for (const stepNumber of [1, 2, 3, 4]) {
    await expect(page.getByText(`Step ${stepNumber} of 4`)).toBeVisible();
    await pressButton(page, 'Continue');
  }
  await pressButton(page, 'Add a contact');
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Okafor');
  await page.getByRole('textbox', { name: 'Email' }).fill(contactEmail);
  await pressButton(page, 'Save contact');
  await openTab(page, 'Home');

  await sendSos(page);

  await expect(page.getByRole('group', { name: 'Sam Okafor. Email: Sent' })).toBeVisible();
  expect(await waitForEmail(contactEmail, 'Noor Haddad needs help')).toContain(LONDON_MAP_URL);
});

test('a deleted contact leaves the list and is not alerted', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  const deletedEmail = await addContact(user, { name: 'Priya Nair' });
  await openApp(page, user);
  await openTab(page, 'Contacts');
  const row = page.getByRole('button', { name: /^Priya Nair/ });

  await row.dragTo(row, {
    sourcePosition: { x: 240, y: 30 },
    targetPosition: { x: 20, y: 30 },
    steps: 10,
    force: true,
  });
  await page.getByText('Delete', { exact: true }).last().click();
  await pressButton(page, 'Delete');

  await expect(row).toBeHidden();
  await openTab(page, 'Home');
  await sendSos(page);
  expect((await getLatestAlert(user)).recipients).toMatchObject([{ name: 'Sam Okafor' }]);
  expect(await listEmails(deletedEmail)).toEqual([]);
});

test('dragging a contact by its handle saves the new order', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  await addContact(user, { name: 'Priya Nair' });
  await openApp(page, user);
  await openTab(page, 'Contacts');

  // The handle is hidden from screen readers, so it has no role. It follows the row.
  await page
    .getByRole('button', { name: /^Sam Okafor/ })
    .locator('+ *')
    .hover();
  await page.mouse.down();
  await expect
    .poll(() => page.evaluate(() => window.phone.services.haptics.playedPatterns))
    .toContain('impact');
  await page.mouse.move(350, 500, { steps: 20 });
  await page.mouse.up();

  await expect
    .poll(() => listContacts(user.client))
    .toMatchObject([{ name: 'Priya Nair' }, { name: 'Sam Okafor' }]);
});

test('a field’s error is visible above the keyboard on a small phone', async ({ page }) => {
  await openApp(page, await createUser());
  await pressButton(page, 'Add a contact');
  await page.setViewportSize({ width: 320, height: SMALL_PHONE_HEIGHT - KEYBOARD_HEIGHT });
  await page.getByRole('textbox', { name: 'Name' }).fill('Sam Okafor');
  await page.getByRole('textbox', { name: 'Phone' }).fill('123');

  await pressButton(page, 'Save contact');

  await expect(page.getByText(/digits/)).toBeInViewport({ ratio: 1 });
});

test('a field’s error is visible when the form has just scrolled', async ({ page }) => {
  await page.goto('/phone.html');
  await pressButton(page, /Create an account/);
  await page.setViewportSize({ width: 320, height: SMALL_PHONE_HEIGHT - KEYBOARD_HEIGHT });
  await page.getByRole('textbox', { name: 'Email' }).fill(createEmailAddress());
  await page.getByRole('textbox', { name: 'Password' }).fill('abc');

  await page.keyboard.press('Enter');

  await expect(page.getByText('Use at least 8 characters')).toBeInViewport({ ratio: 1 });
});
