import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { createAlert, postLocation } from '../src/api/alertsApi';
import { updateSettings } from '../src/api/settingsApi';
import { waitForContactLink } from './support/mailbox';
import { openApp, pressButton, sendSos } from './support/phone';
import { test } from './support/test';
import { addContact, createUser, getLatestAlert, purchasePlan } from './support/users';

/** Raises an alert through the API and opens the link in the contact's email. */
async function openContactPage(page: Page) {
  const user = await createUser();
  const contactEmail = await addContact(user);
  const location = { lat: 51.5007, lng: -0.1246, accuracyM: 8 };
  const alert = await createAlert(user.client, {
    id: randomUUID(),
    reason: 'button',
    ageMs: 5_000,
    location,
    message: 'Please call',
  });
  await page.goto(await waitForContactLink(contactEmail));
  return { user, alert };
}

test('a response from the link in the email shows in the app', async ({ page, context }) => {
  const user = await createUser();
  const contactEmail = await addContact(user);
  await openApp(page, user);
  await sendSos(page);
  const contactPage = await context.newPage();
  await contactPage.goto(await waitForContactLink(contactEmail));

  await pressButton(contactPage, /m responding/);

  await expect(page.getByText('Sam is responding').last()).toBeVisible();
});

test('a contact’s resolution stops a one-by-one alert', async ({ page, context }) => {
  const user = await createUser();
  await purchasePlan(user, 'monthly');
  const contactEmail = await addContact(user, { phone: '+447700900123' });
  await addContact(user, { name: 'Dad', phone: '+447700900456' });
  await updateSettings(user.client, { mode: 'sequential' });
  await openApp(page, user);
  await sendSos(page);
  const contactPage = await context.newPage();
  await contactPage.goto(await waitForContactLink(contactEmail));

  await contactPage.getByRole('link', { name: 'confirmed Maya is safe' }).click();
  await pressButton(contactPage, 'Yes, end the alert');

  await expect(page.getByRole('heading', { name: 'Sam ended your alert' })).toBeVisible();
  const texts = (await getLatestAlert(user)).deliveries.filter(({ channel }) => channel === 'sms');
  expect(texts.map(text => text.state).sort()).toEqual(['delivered', 'skipped']);
});

test('the page shows a new fix without a reload', async ({ page }) => {
  const { user, alert } = await openContactPage(page);

  await postLocation(user.client, alert.id, { lat: 51.502, lng: -0.1246, accuracyM: 8 });

  await expect(page.getByText('51.50200, -0.12460')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation on the ${colorScheme} page`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openContactPage(page);

    const { violations } = await new AxeBuilder({ page }).analyze();

    expect(violations).toEqual([]);
  });
}

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('a contact can respond', async ({ page }) => {
    const { user } = await openContactPage(page);

    await pressButton(page, /m responding/);

    await expect(page.getByText('You’re responding').first()).toBeVisible();
    expect((await getLatestAlert(user)).recipients).toMatchObject([
      { respondedAt: expect.any(String) },
    ]);
  });
});
