import { expect } from '@playwright/test';
import { MAILBOX_URL } from './addresses';

interface Email {
  subject: string;
  text: string;
}

export async function listEmails(address: string) {
  const response = await fetch(`${MAILBOX_URL}/email?headers.to=${encodeURIComponent(address)}`);
  return (await response.json()) as Email[];
}

export async function listSubjects(address: string) {
  return (await listEmails(address)).map(email => email.subject);
}

/** Returns the plain text of the first email to `address` whose subject includes `subject`. */
export async function waitForEmail(address: string, subject: string, timeoutMs?: number) {
  await expect
    .poll(() => listSubjects(address), { timeout: timeoutMs })
    .toContainEqual(expect.stringContaining(subject));
  return (await listEmails(address)).find(email => email.subject.includes(subject))?.text ?? '';
}

export async function waitForContactLink(address: string) {
  const text = await waitForEmail(address, 'needs help');
  return /http:\S+\/a\/[0-9a-f]{32}/.exec(text)?.[0] ?? '';
}
