import { describe, expect, it } from 'vitest';
import { advanceClock, advanceClockWithoutJobs, runDueJobs } from '../support/clock.js';
import {
  addPendingPhoto,
  createUserWithContacts,
  getPage,
  postForm,
  sendLinkedAlert,
} from '../support/pages.js';
import { smtp } from '../support/server.js';

const DAY_MS = 86_400_000;

async function expireActiveAlerts() {
  advanceClockWithoutJobs(DAY_MS);
  await runDueJobs();
  smtp.takeEmails();
}

describe('an alert that the user ended', () => {
  it('says that the user is safe', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await user.api.post(`/alerts/${alert.id}/safe`);

    expect((await getPage(alert.samPath)).text).toContain('<h1>Maya Lindqvist is safe</h1>');
  });

  it('hides the location, the message and the notes', async () => {
    const user = await createUserWithContacts({ accessNotes: 'Key safe 4471' });
    const alert = await sendLinkedAlert(user, { message: 'Walking home' });

    await user.api.post(`/alerts/${alert.id}/stop`);

    const { text } = await getPage(alert.samPath).expect(200);
    expect(text).not.toMatch(/51\.5007|Walking home|Key safe/);
  });

  it('stops serving the photo', async () => {
    const user = await createUserWithContacts();
    await addPendingPhoto(user);
    const alert = await sendLinkedAlert(user);

    await user.api.post(`/alerts/${alert.id}/safe`);

    expect((await getPage(`${alert.samPath}/photo.jpg`)).status).toBe(404);
  });
});

describe('an alert that a contact ended', () => {
  it('keeps the location and says that the user has not confirmed', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(`${alert.samPath}/resolve`);

    const { text } = await getPage(alert.priyaPath);
    expect(text).toContain('Maya has not confirmed');
    expect(text).toContain('51.50070, -0.12460');
  });

  it('hides the emergency notes', async () => {
    const alert = await sendLinkedAlert(
      await createUserWithContacts({ accessNotes: 'Key safe 4471' }),
    );

    const { text } = await postForm(`${alert.samPath}/resolve`).expect(200);

    expect(text).not.toContain('Key safe');
  });

  it.each([
    [DAY_MS - 1, 200],
    [DAY_MS, 410],
  ])('after %d ms answers %d', async (elapsedMs, expectedStatus) => {
    const alert = await sendLinkedAlert(await createUserWithContacts());
    await postForm(`${alert.samPath}/resolve`);

    advanceClockWithoutJobs(elapsedMs);

    expect((await getPage(alert.priyaPath)).status).toBe(expectedStatus);
  });
});

describe('an alert that nobody ended', () => {
  it('still shows the last location after 29 days', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());
    await expireActiveAlerts();

    advanceClockWithoutJobs(28 * DAY_MS);

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('Nobody ended Maya Lindqvist’s alert');
    expect(text).toContain('51.50070, -0.12460');
  });

  it('shows nothing about the user after 30 days', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());
    await expireActiveAlerts();

    advanceClockWithoutJobs(29 * DAY_MS);

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('This link has expired');
    expect(text).not.toContain('Maya');
  });

  it('hides the location when it was a test', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts(), { reason: 'test' });

    await advanceClock(600_000);

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('The test has ended');
    expect(text).not.toContain('51.5007');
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

  it('does not repeat a contact’s "safe" while the other is active', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);
    await sendLinkedAlert(user, { reason: 'duress' });

    const { text } = await postForm(`${alert.samPath}/resolve`);

    expect(text).toContain('Maya raised another alert');
    expect(text).not.toContain('is safe');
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

describe('an unknown link', () => {
  it.each(['/a/0123abcd', '/a/', '/a/%00', '/a/0123abcd/pho', '/opt-out/0123abcd', '/opt-out/%00'])(
    'gets a page at %s',
    async path => {
      const { status, text } = await getPage(path);

      expect(status).toBe(404);
      expect(text).toContain('This link doesn’t work');
    },
  );

  it('is what the link of a deleted contact becomes', async () => {
    const user = await createUserWithContacts();
    const alert = await sendLinkedAlert(user);

    await user.api.delete(`/contacts/${user.samId}`);

    expect((await getPage(alert.samPath)).status).toBe(404);
    expect((await getPage(alert.priyaPath)).status).toBe(200);
  });
});
