import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import { advanceClock, advanceClockWithoutJobs } from '../support/clock.js';
import {
  addPendingPhoto,
  createUserWithContacts,
  getPage,
  postForm,
  sendLinkedAlert,
} from '../support/pages.js';
import { expireActiveAlerts } from './support.js';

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
  it('names the contact', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(`${alert.samPath}/resolve`);

    expect((await getPage(alert.priyaPath)).text).toContain(
      'Sam Okafor said at 21:00 GMT that Maya is safe.',
    );
  });

  it('says that the user has not confirmed', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(`${alert.samPath}/resolve`);

    expect((await getPage(alert.priyaPath)).text).toContain('Maya has not confirmed');
  });

  it('keeps the location', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());

    await postForm(`${alert.samPath}/resolve`);

    expect((await getPage(alert.priyaPath)).text).toContain('51.50070, -0.12460');
  });

  it('hides the emergency notes', async () => {
    const alert = await sendLinkedAlert(
      await createUserWithContacts({ accessNotes: 'Key safe 4471' }),
    );

    const { text } = await postForm(`${alert.samPath}/resolve`).expect(200);

    expect(text).not.toContain('Key safe');
  });

  it.each([
    [millisecondsInDay - 1, 200],
    [millisecondsInDay, 410],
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

    advanceClockWithoutJobs(28 * millisecondsInDay);

    const { text } = await getPage(alert.samPath);
    expect(text).toContain('Nobody ended Maya Lindqvist’s alert');
    expect(text).toContain('51.50070, -0.12460');
  });

  it('shows nothing about the user after 30 days', async () => {
    const alert = await sendLinkedAlert(await createUserWithContacts());
    await expireActiveAlerts();

    advanceClockWithoutJobs(29 * millisecondsInDay);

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
