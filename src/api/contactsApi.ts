import type { AxiosInstance } from 'axios';
import type { Contact, ContactInput, ContactUpdate } from './types';

export async function listContacts(client: AxiosInstance): Promise<Contact[]> {
  const { data } = await client.get<Contact[]>('/contacts');
  return data;
}

export async function createContact(client: AxiosInstance, input: ContactInput): Promise<Contact> {
  const { data } = await client.post<Contact>('/contacts', input);
  return data;
}

export async function updateContact(
  client: AxiosInstance,
  id: string,
  update: ContactUpdate,
): Promise<Contact> {
  const { data } = await client.patch<Contact>(`/contacts/${id}`, update);
  return data;
}

export async function deleteContact(client: AxiosInstance, id: string): Promise<void> {
  await client.delete(`/contacts/${id}`);
}

export async function reorderContacts(client: AxiosInstance, ids: string[]): Promise<Contact[]> {
  const { data } = await client.put<Contact[]>('/contacts/order', { ids });
  return data;
}
