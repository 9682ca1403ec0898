import sharp from 'sharp';
import supertest from 'supertest';
import { sendAlert } from './alerts.js';
import { httpServer, smtp } from './server.js';
import type { ReceivedEmail } from './smtp-listener.js';
import { createContact, createUser, type TestUser } from './users.js';

export function getPage(path: string) {
  return supertest(httpServer).get(path).redirects(1);
}

export function postForm(path: string) {
  return supertest(httpServer).post(path).type('form').redirects(1);
}

/** Returns the path of the contact page that is linked from the email to `address`. */
export function findPagePath(emails: ReceivedEmail[], address = 'sam@example.com') {
  const path = emails.find(email => email.to === address)?.text.match(/\/a\/\w+/)?.[0];
  if (path === undefined) {
    throw new Error(`No email to ${address} links the contact page`);
  }
  return path;
}

/** Creates Maya, whose contacts are Sam and Priya. */
export async function createUserWithContacts(options: Parameters<typeof createUser>[0] = {}) {
  const user = await createUser(options);
  const sam = await createContact(user);
  await createContact(user, { name: 'Priya Nair', email: 'priya@example.com' });
  return { ...user, samId: sam.id };
}

/** Sends an alert to Sam and Priya, takes their emails and returns the paths of their pages. */
export async function sendLinkedAlert(user: TestUser, fields: object = {}) {
  const { id } = await sendAlert(user, fields);
  const emails = smtp.takeEmails();
  return {
    id,
    samPath: findPagePath(emails),
    priyaPath: findPagePath(emails, 'priya@example.com'),
  };
}

/** Uploads a photo, taken an hour ago, for the user's next alert. */
export async function addPendingPhoto(user: TestUser) {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } });
  await supertest(httpServer)
    .post('/photos')
    .auth(user.token, { type: 'bearer' })
    .field('ageMs', 3_600_000)
    .attach('photo', await image.jpeg().toBuffer(), 'photo.jpg')
    .expect(201);
}
