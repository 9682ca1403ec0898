import { expect, it } from 'vitest';
import {
  addPendingPhoto,
  createUserWithContacts,
  getPage,
  sendLinkedAlert,
} from '../support/pages.js';

it('shows who needs help and why', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const { text } = await getPage(alert.samPath);

  expect(text).toContain('<h1>Maya Lindqvist needs help</h1>');
  expect(text).toContain('Pressed the SOS button at 21:00 GMT.');
});

it('quotes the message', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { message: 'Walking home' });

  expect((await getPage(alert.samPath)).text).toContain('“Walking home”');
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

  expect(text.match(/tel:[^"]+/g)).toEqual(['tel:999']);
});

it.each([
  ['duress', /Calling Maya may be unsafe.*tel:999/s],
  ['earphone', /Maya may not be able to talk freely.*tel:\+447700900001/s],
])('shows the warning of a %s alert above the call button', async (reason, expected) => {
  const alert = await sendLinkedAlert(await createUserWithContacts(), { reason });

  expect((await getPage(alert.samPath)).text).toMatch(expected);
});

it('offers a browser without JavaScript a link to refresh the page', async () => {
  const alert = await sendLinkedAlert(await createUserWithContacts());

  const { text } = await getPage(alert.samPath);

  expect(text.match(/<noscript>.*<\/noscript>/)?.[0]).toContain(`href="${alert.samPath}"`);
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
