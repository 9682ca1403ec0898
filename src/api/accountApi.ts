import type { AxiosInstance } from 'axios';
import type { PasswordChange } from './types';

export async function changePassword(client: AxiosInstance, input: PasswordChange): Promise<void> {
  await client.put('/me/password', input);
}

export async function submitPasswordCheck(client: AxiosInstance, password: string): Promise<void> {
  await client.post('/me/password/verify', { password });
}

export async function signOutOtherDevices(client: AxiosInstance): Promise<void> {
  await client.delete('/me/other-sessions');
}

export async function deleteAccount(client: AxiosInstance, password: string): Promise<void> {
  await client.delete('/me', { data: { password } });
}
