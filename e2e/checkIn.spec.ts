import { expect } from '@playwright/test';
import { listCheckIns } from '../src/api/checkInsApi';
import { waitForEmail } from './support/mailbox';
import { LONDON_MAP_URL, openApp, pressButton } from './support/phone';
import { test } from './support/test';
import { addContact, createUser } from './support/users';

test('a check-in is emailed and recorded', async ({ page }) => {
  const user = await createUser();
  const contactEmail = await addContact(user, { receivesCheckIn: true });
  await openApp(page, user);
  await pressButton(page, /^Check in/);

  await pressButton(page, "I'm OK");

  expect(await waitForEmail(contactEmail, "I'm OK")).toContain(LONDON_MAP_URL);
  expect(await listCheckIns(user.client)).toHaveLength(1);
});
