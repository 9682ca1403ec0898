import { describe, expect, it } from 'vitest';
import { endAlert, triggerAlert } from '../support/alerts.js';
import { advanceClockWithoutJobs, runDueJobs } from '../support/clock.js';
import { createUserWithContacts, getPage, postForm, sendLinkedAlert } from '../support/pages.js';
import { smtp } from '../support/server.js';
import type { TestUser } from '../support/users.js';

async function sendAlertThatSamResolves(user: TestUser) {
  const alert = await sendLinkedAlert(user);
  await postForm(`${alert.samPath}/resolve`);
  await runDueJobs();
  smtp.takeEmails();
  return alert;
}

async function sendAlertThatUserEnds(user: TestUser) {
  const alert = await sendLinkedAlert(user);
  await endAlert(user, alert.id, 'safe');
  smtp.takeEmails();
  return alert;
}

describe('an active alert', () => {
  it('warns against calling while a duress alert is active too', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await sendLinkedAlert(user, { reason: 'duress' });

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('Calling may be unsafe');
    expect(text).not.toMatch(/Call Maya|tel:\+447700900001/);
  });

  it('advises calling while an ordinary alert is active too', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await sendLinkedAlert(user, { reason: 'timer' });

    expect((await getPage(alert.samPath)).text).toContain('Call Maya now.');
  });
});

describe('an alert that a contact ended', () => {
  it('says "safe" once the user has ended a later alert', async () => {
    const user = await createUserWithContacts();
    const alert = await sendAlertThatSamResolves(user);

    await sendAlertThatUserEnds(user);

    const { text } = await getPage(alert.priyaPath);
    expect(text).toContain('<h1>Maya Lindqvist is safe</h1>');
    expect(text).toContain('Maya pressed');
  });

  it('hides the location once the user has ended a later alert', async () => {
    const user = await createUserWithContacts();
    const alert = await sendAlertThatSamResolves(user);

    await sendAlertThatUserEnds(user);

    expect((await getPage(alert.priyaPath).expect(200)).text).not.toContain('51.5007');
  });

  it('stays unconfirmed when a later alert is cancelled in its cancel window', async () => {
    const user = await createUserWithContacts();
    const alert = await sendAlertThatSamResolves(user);
    const laterAlert = await triggerAlert(user);
    advanceClockWithoutJobs(1000);

    await endAlert(user, laterAlert.id, 'cancel');

    expect((await getPage(alert.priyaPath)).text).toContain('Maya has not confirmed');
  });
});

describe('an alert that the user ended', () => {
  it('says "safe" again once the user has ended their latest alert', async () => {
    const user = await createUserWithContacts();
    const alert = await sendAlertThatUserEnds(user);
    await sendAlertThatSamResolves(user);

    await sendAlertThatUserEnds(user);

    expect((await getPage(alert.priyaPath)).text).toContain('<h1>Maya Lindqvist is safe</h1>');
  });
});
