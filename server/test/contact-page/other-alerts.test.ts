import { describe, expect, it } from 'vitest';
import { endAlert, triggerAlert } from '../support/alerts.js';
import { advanceClockWithoutJobs, runDueJobs } from '../support/clock.js';
import { createUserWithContacts, getPage, postForm, sendLinkedAlert } from '../support/pages.js';
import { smtp } from '../support/server.js';
import type { TestUser } from '../support/users.js';
import { expireActiveAlerts } from './support.js';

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
    expect(text).toContain('Calling Maya may be unsafe');
    expect(text).not.toMatch(/Call Maya|tel:\+447700900001/);
  });

  it('does not offer to confirm that the user is safe while a duress alert is active too', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await sendLinkedAlert(user, { reason: 'duress' });

    expect((await getPage(alert.samPath).expect(200)).text).not.toContain('/resolve');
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

describe('an ended alert of a user who raised another', () => {
  it('does not say "safe" while the other is active', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });

    await user.api.post(`/alerts/${alert.id}/safe`);

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('Maya Lindqvist may still need help');
    expect(text).not.toContain('safe');
  });

  it('offers to call only the emergency number while the other is active', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });

    await user.api.post(`/alerts/${alert.id}/safe`);

    expect((await getPage(alert.samPath)).text.match(/tel:[^"]+/g)).toEqual(['tel:999']);
  });

  it('does not repeat a contact’s "safe" while the other is active', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });

    const { text } = await postForm(`${alert.samPath}/resolve`);

    expect(text).toContain('Maya raised another alert');
    expect(text).not.toContain('is safe');
  });

  it('does not suggest checking on the user while the other is active', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });

    const { text } = await postForm(`${alert.samPath}/resolve`).expect(200);

    expect(text).not.toContain('check on Maya yourself');
  });

  it('does not say "safe" after the other has expired', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });
    await user.api.post(`/alerts/${alert.id}/safe`);

    await expireActiveAlerts();

    expect((await getPage(alert.samPath)).text).toContain('Maya Lindqvist may still need help');
  });

  it('says "safe" when the other is only a test', async () => {
    const user = await createUserWithContacts();
    await sendLinkedAlert(user, { reason: 'test' });
    const alert = await sendLinkedAlert(user);

    await user.api.post(`/alerts/${alert.id}/safe`);

    expect((await getPage(alert.samPath)).text).toContain('Maya Lindqvist is safe');
  });
});
