import { expect, type Browser, type Page } from '@playwright/test';
import { listSubjects } from './support/mailbox';
import { openApp, openSetting, openTab, pressButton, returnToHome, sendSos } from './support/phone';
import { test } from './support/test';
import { addContact, createUser } from './support/users';

const SAFETY_PIN = '2580';
const DURESS_PIN = '1397';

async function enterPin(page: Page, heading: string, pin: string) {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  for (const digit of pin) {
    await pressButton(page, digit);
  }
}

async function setPins(page: Page) {
  await openSetting(page, /^Safety PIN/);
  await pressButton(page, 'Set a safety PIN');
  await enterPin(page, 'Choose a safety PIN', SAFETY_PIN);
  await enterPin(page, 'Enter it again', SAFETY_PIN);
  await pressButton(page, /^Duress PIN/);
  await enterPin(page, 'Enter your PIN', SAFETY_PIN);
  await enterPin(page, 'Choose a duress PIN', DURESS_PIN);
  await enterPin(page, 'Enter it again', DURESS_PIN);
  await expect(page.getByText('Your safety PIN is on')).toBeVisible();
  await returnToHome(page);
}

/** Returns the accessibility tree once `text` is visible, without clock times and durations. */
async function captureScreen(page: Page, text: string) {
  await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  const snapshot = await page.locator('body').ariaSnapshot();
  return snapshot.replace(/\d+:\d+|\d+ (s|min)\b/g, '');
}

async function endAlertWithPin(browser: Browser, pin: string) {
  const user = await createUser();
  const contactEmail = await addContact(user);
  const page = await browser.newPage();
  await openApp(page, user);
  await setPins(page);
  await sendSos(page);

  await pressButton(page, "I'm safe");
  await enterPin(page, 'Enter your PIN', pin);
  const closingScreen = await captureScreen(page, 'Glad you’re safe');
  await pressButton(page, 'Done');
  const homeScreen = await captureScreen(page, 'Last alert');
  await openTab(page, 'History');
  const historyScreen = await captureScreen(page, 'SOS button');
  await page.close();
  return { contactEmail, screens: [closingScreen, homeScreen, historyScreen] };
}

test('the duress PIN shows the same screens as the safety PIN', async ({ browser }) => {
  const [safety, duress] = await Promise.all([
    endAlertWithPin(browser, SAFETY_PIN),
    endAlertWithPin(browser, DURESS_PIN),
  ]);

  expect(duress.screens).toEqual(safety.screens);
});

test('the safety PIN sends the all-clear', async ({ browser }) => {
  const { contactEmail } = await endAlertWithPin(browser, SAFETY_PIN);

  await expect
    .poll(() => listSubjects(contactEmail))
    .toEqual(['Maya Lindqvist needs help (SOS)', expect.stringContaining('is safe')]);
});

test('the duress PIN warns the contact and sends no all-clear', async ({ browser }) => {
  const { contactEmail } = await endAlertWithPin(browser, DURESS_PIN);

  await expect
    .poll(() => listSubjects(contactEmail))
    .toEqual(['Maya Lindqvist needs help (SOS)', 'Maya Lindqvist may be in danger (SOS)']);
});
