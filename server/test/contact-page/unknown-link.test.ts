import { describe, expect, it } from 'vitest';
import { createUserWithContacts, getPage, sendLinkedAlert } from '../support/pages.js';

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

it('explains Holdfast to a contact who opens only the host of a link', async () => {
  const { text } = await getPage('/').expect(200);

  expect(text).toContain('Did you get an alert?');
});
