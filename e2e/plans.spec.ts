import { expect } from '@playwright/test';
import { listSubjects } from './support/mailbox';
import { openApp, pressButton, sendSos } from './support/phone';
import { test } from './support/test';
import { addContact, createUser, getLatestAlert, purchasePlan } from './support/users';

const EMAIL_ONLY_STATUS = 'Sam Okafor. Text: skipped (plan). Call: skipped (plan). Email: Sent';

test('the free plan sends one email and shows the text and the call as "skipped (plan)"', async ({
  page,
}) => {
  const user = await createUser();
  const contactEmail = await addContact(user, { phone: '+447700900123' });
  await openApp(page, user);

  await sendSos(page);

  await expect(page.getByRole('group', { name: EMAIL_ONLY_STATUS })).toBeVisible();
  expect(await listSubjects(contactEmail)).toEqual(['Maya Lindqvist needs help (SOS)']);
});

test('the monthly plan queues every channel of both contacts within 3 s', async ({ page }) => {
  const user = await createUser();
  await addContact(user, { phone: '+447700900123' });
  await addContact(user, { name: 'Dad', phone: '+447700900456' });
  await openApp(page, user);
  await pressButton(page, 'Plan: Free');
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await pressButton(page, /^Continue with/);
  await expect(page.getByRole('button', { name: 'Plan: Monthly' })).toBeVisible();

  await sendSos(page);

  await expect(
    page.getByRole('group', { name: 'Text: Delivered. Call: Delivered. Email: Sent' }),
  ).toHaveCount(2);
  // Dispatch queues all deliveries in one transaction, after the 5 s cancel window.
  const { triggeredAt, dispatchedAt } = await getLatestAlert(user);
  expect(Date.parse(dispatchedAt ?? '') - Date.parse(triggeredAt)).toBeLessThan(5_000 + 3_000);
});

test('an expired pass shows as Free and sends by email only', async ({ page }) => {
  const user = await createUser();
  await purchasePlan(user, 'pass', new Date('2020-01-01'));
  await addContact(user, { phone: '+447700900123' });

  await openApp(page, user);
  await expect(page.getByRole('button', { name: 'Plan: Free' })).toBeVisible();
  await sendSos(page);

  await expect(page.getByRole('group', { name: EMAIL_ONLY_STATUS })).toBeVisible();
});
