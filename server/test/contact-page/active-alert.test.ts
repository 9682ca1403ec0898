import { expect, it } from 'vitest';
import { LOCATION } from '../support/alerts.js';
import { advanceClock } from '../support/clock.js';
import {
  addPendingPhoto,
  createUserWithContacts,
  getPage,
  sendLinkedAlert,
} from '../support/pages.js';

it('shows who needs help and why', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { message: 'Walking home' });

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('<h1>Maya Lindqvist needs help</h1>');
  expect(text).toContain('Pressed the SOS button at 21:00 GMT.');
  expect(text).toContain('“Walking home”');
});

it('links the callback number, the map and the emergency number', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const { text } = await getPage(alert.samPath);

  expect(text.match(/(?<=href=")(tel|https):[^"]+/g)).toEqual([
    'tel:+447700900001',
    'https://maps.google.com/?q=51.5007%2C-0.1246',
    'tel:999',
  ]);
});

it('shows the latest fix with its age, the movement and the battery level', async () => {
  const user = await createUserWithContacts();
  const alert = await sendLinkedAlert(user);
  const location = { ...LOCATION, lat: 51.50196, batteryPercent: 34 };
  await user.api.post(`/alerts/${alert.id}/location`, { location });
  await advanceClock(6000);

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('51.50196, -0.12460');
  expect(text).toContain('<dd>6 seconds ago</dd>');
  expect(text).toContain('Moved 140 m north since the alert');
  expect(text).toContain('<dd>34%</dd>');
});

it('shows a fix that is under 5 seconds old as "Just now"', async () => {
  const user = await createUserWithContacts();
  const alert = await sendLinkedAlert(user);
  await user.api.post(`/alerts/${alert.id}/location`, { location: LOCATION });

  expect((await getPage(alert.samPath)).text).toContain('<dd>Just now</dd>');
});

it('does not call a single fix live', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('Last known location');
  expect(text).not.toContain('>Live<');
});

it('stops calling a fix live when the phone has been silent for over a minute', async () => {
  const user = await createUserWithContacts();
  const alert = await sendLinkedAlert(user);
  await user.api.post(`/alerts/${alert.id}/location`, { location: LOCATION });
  expect((await getPage(alert.samPath)).text).toContain('>Live<');

  await advanceClock(61_000);

  const { text } = await getPage(alert.samPath);
  expect(text).toContain('>approximate<');
  expect(text).not.toContain('>Live<');
});

it('says "location unavailable" without a fix', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { location: null });

  expect((await getPage(alert.samPath)).text).toContain('location unavailable');
});

it('shows the emergency notes during a real alert', async () => {
  const alert = await sendLinkedAlert(
    await createUserWithContacts({ accessNotes: 'Key safe 4471' }),
  );

  expect((await getPage(alert.samPath)).text).toContain('Key safe 4471');
});

it('hides the emergency notes during a test', async () => {
  const user = await createUserWithContacts({ accessNotes: 'Key safe 4471' });
  const alert = await sendLinkedAlert(user, { reason: 'test' });

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('This is only a test');
  expect(text).not.toContain('Key safe');
});

it('offers to call only the emergency number under duress', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { reason: 'duress' });

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('Calling may be unsafe');
  expect(text.match(/tel:[^"]+/g)).toEqual(['tel:999']);
});

it.each(['', '/photo'])('shows the photo with its time at the link + "%s"', async suffix => {
  const user = await createUserWithContacts();
  await addPendingPhoto(user);
  const alert = await sendLinkedAlert(user);

  const { text } = await getPage(`${alert.samPath}${suffix}`);

  expect(text).toContain(`src="${alert.samPath}/photo.jpg"`);
  expect(text).toContain('Taken at 20:00 GMT on 15 January');
});

it('keeps markup and line breaks in names, messages and notes as text', async () => {
  const user = await createUserWithContacts({
    name: '"><i>Maya</i>',
    medicalNotes: '<i>Asthma</i>',
  });
  const alert = await sendLinkedAlert(user, { message: '<i>Fox</i>\n& Hound' });

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('&lt;i&gt;Fox&lt;/i&gt;\n&amp; Hound');
  expect(text).not.toContain('<i>');
});

it('opens a link that was copied with the punctuation after it', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  expect((await getPage(`${alert.samPath}).`)).text).toContain('Maya Lindqvist needs help');
});
