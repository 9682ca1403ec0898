import { expect, type Page } from '@playwright/test';
import type { PreviewSettings } from '../../dev/preview/PreviewPhone';
import type { TestUser } from './users';

export const LONDON_MAP_URL = 'https://maps.google.com/?q=51.5007%2C-0.1246';

/** Opens the app on Home, with the token of `user` in its keychain. */
export async function openApp(page: Page, user: TestUser) {
  await page.addInitScript(
    token => localStorage.setItem('keychain:sessionToken', token),
    user.token,
  );
  await page.goto('/phone.html');
  await expect(
    page.getByRole('button', { name: /^(Ready to send|Nobody to alert)/ }),
  ).toBeVisible();
}

export function updatePhone(page: Page, changes: Partial<PreviewSettings>) {
  return page.evaluate(settings => window.phone.updateSettings(settings), changes);
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

export async function openSetting(page: Page, name: RegExp) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

export async function returnToHome(page: Page) {
  await pressButton(page, 'Back');
  await openTab(page, 'Home');
}

/** Holds the SOS button until `expectedText` appears. */
export async function holdSos(page: Page, expectedText = 'Sending SOS') {
  await page.getByRole('button', { name: 'SOS', exact: true }).hover();
  await page.mouse.down();
  await expect(page.getByText(expectedText, { exact: true }).first()).toBeVisible();
  await page.mouse.up();
}

export async function sendSos(page: Page) {
  await holdSos(page);
  await expect(page.getByRole('heading', { name: 'SOS sent' })).toBeVisible();
}
