import { expect, type Page } from '@playwright/test';
import { ITAG_DEVICE } from '../dev/fakes/fakeBleDevices';
import { openApp, openSetting, pressButton } from './support/phone';
import { test } from './support/test';
import { addContact, createUser, listServerAlerts } from './support/users';

/** The app ignores presses until it has connected, and just after the press that paired. */
async function pressTagUntilHeading(page: Page, heading: string) {
  await expect(async () => {
    await page.evaluate(
      bleId => window.phone.services.bleClient.pressButton(bleId),
      ITAG_DEVICE.bleId,
    );
    await expect(page.getByRole('heading', { name: heading })).toBeVisible({ timeout: 4_000 });
  }).toPass({ timeout: 30_000 });
}

test('a paired Bluetooth button creates an alert with the reason bluetooth', async ({ page }) => {
  const user = await createUser();
  await addContact(user);
  await openApp(page, user);
  await openSetting(page, /^Triggers/);
  await pressButton(page, /^Pair a button/);
  await pressButton(page, /^iTAG/);
  await pressTagUntilHeading(page, 'is paired');
  await pressButton(page, 'Done');

  await pressTagUntilHeading(page, 'Sending SOS');

  await expect.poll(() => listServerAlerts(user)).toMatchObject([{ reason: 'bluetooth' }]);
});
