import { describe, expect, it } from 'vitest';
import { endAlert, getAlert, sendAlert } from '../support/alerts.js';
import { runDueJobs } from '../support/clock.js';
import {
  createUserWithContacts,
  findPagePath,
  getPage,
  postForm,
  sendLinkedAlert,
} from '../support/pages.js';
import { smtp } from '../support/server.js';
import { createContact, createUser } from '../support/users.js';

/** Alerts a contact for each of `names`, has them respond in order and returns the last one's page. */
async function respondAsContacts(names: string[]) {
  const user = await createUser();
  const contacts = names.map((name, index) => ({ name, email: `contact${index}@example.com` }));
  for (const contact of contacts) {
    await createContact(user, contact);
  }
  await sendAlert(user);
  const emails = smtp.takeEmails();
  let html = '';
  for (const { email } of contacts) {
    html = (await postForm(findPagePath(emails, email))).text;
  }
  return html;
}

describe('responding', () => {
  it('is confirmed to the contact', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    const { text } = await postForm(alert.samPath);

    expect(text).toContain('You’re responding');
  });

  it('shows to the other contacts', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(alert.samPath);

    expect((await getPage(alert.priyaPath)).text).toContain('Sam Okafor is responding');
  });

  it('lists the reader first, and only names the responders after the third', async () => {
    const html = await respondAsContacts(['Ann', 'Ben', 'Cara', 'Dev', 'Eve']);

    expect(html.match(/(?<=<strong>)[^<]+responding|Cara, Dev/g)).toEqual([
      'You’re responding',
      'Ann is responding',
      'Ben is responding',
      'Also responding',
      'Cara, Dev',
    ]);
  });

  it('leaves punctuation out of a responder’s initials', async () => {
    expect(await respondAsContacts(['Mum (work)'])).toContain('>M</span>');
  });

  it('shows to the user', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await postForm(alert.samPath);

    expect((await getAlert(user, alert.id)).recipients).toMatchObject([
      { name: 'Sam Okafor', respondedAt: '2027-01-15T21:00:05.000Z' },
      { name: 'Priya Nair', respondedAt: null },
    ]);
  });

  it('leads to the ending when the page was out of date', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await endAlert(user, alert.id, 'safe');
    smtp.takeEmails();

    const { text } = await postForm(alert.samPath);

    expect(text).toContain('Maya Lindqvist is safe');
  });
});

describe('resolving', () => {
  it('asks for confirmation first', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    const { text } = await getPage(`${alert.samPath}/resolve`);

    expect(text).toContain('Are you sure Maya is safe?');
    expect(await getAlert(user, alert.id)).toMatchObject({ resolution: null });
  });

  it('ends the alert and tells the other contacts who did', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(`${alert.samPath}/resolve`);
    await runDueJobs();

    expect(smtp.takeEmails()).toMatchObject([
      { to: 'priya@example.com', subject: 'Maya Lindqvist: Sam Okafor ended the alert' },
    ]);
  });

  it('is not offered under duress', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts(), { reason: 'duress' });

    const { text } = await getPage(`${alert.samPath}/resolve`);

    expect(text).toContain('Maya Lindqvist may be in danger');
    expect(text).not.toContain('/resolve');
  });

  it('is ignored under duress', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts(), { reason: 'duress' });

    const { text } = await postForm(`${alert.samPath}/resolve`);

    expect(text).toContain('<h1>Maya Lindqvist may be in danger</h1>');
  });
});
