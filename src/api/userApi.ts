import type { AxiosInstance } from 'axios';
import type { User, UserUpdate } from './types';

export async function getUser(client: AxiosInstance): Promise<User> {
  const { data } = await client.get<User>('/me');
  return data;
}

export async function updateUser(client: AxiosInstance, update: UserUpdate): Promise<User> {
  const { data } = await client.patch<User>('/me', update);
  return data;
}
