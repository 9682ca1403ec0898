import type { ContactInput } from '../../src/api/types';
import { createContact } from './fixtures';
import { getResourceId, parseBody } from './mockRequests';
import type { TestApplication } from './startApplication';

export const CONTACT_PATH_PATTERN = /^\/contacts\/[^/]+$/;

export const SAM = createContact({ id: 'sam' });
export const PRIYA = createContact({
  id: 'priya',
  name: 'Priya Nair',
  phone: null,
  email: 'priya@example.com',
  useSms: false,
  useCall: false,
});
export const DAD = createContact({
  id: 'dad',
  name: 'Dad',
  phone: '+447700900456',
  email: null,
  useEmail: false,
  receivesCheckIn: false,
});

/** Applies the requests that change contacts to `server.contacts`. */
export function mockContactRoutes({ api, server }: TestApplication) {
  api.onPost('/contacts').reply(config => {
    const contact = createContact({ id: 'new-contact', ...parseBody<ContactInput>(config) });
    server.contacts = [...server.contacts, contact];
    return [201, contact];
  });
  api.onPatch(CONTACT_PATH_PATTERN).reply(config => {
    const id = getResourceId(config);
    const updatedContact = createContact({ id, ...parseBody<ContactInput>(config) });
    server.contacts = server.contacts.map(contact =>
      contact.id === id ? updatedContact : contact,
    );
    return [200, updatedContact];
  });
  api.onDelete(CONTACT_PATH_PATTERN).reply(config => {
    server.contacts = server.contacts.filter(({ id }) => id !== getResourceId(config));
    return [204];
  });
  api.onPut('/contacts/order').reply(config => {
    const { ids } = parseBody<{ ids: string[] }>(config);
    server.contacts = ids.flatMap(id => server.contacts.filter(contact => contact.id === id));
    return [200, server.contacts];
  });
}
