import type { AxiosInstance } from 'axios';
import type { ResetConfirmation, Session, SignInInput, SignUpInput } from './types';

export async function signUp(client: AxiosInstance, input: SignUpInput): Promise<Session> {
  const { data } = await client.post<Session>('/auth/signup', input);
  return data;
}

export async function signIn(client: AxiosInstance, input: SignInInput): Promise<Session> {
  const { data } = await client.post<Session>('/auth/login', input);
  return data;
}

export async function signOut(client: AxiosInstance): Promise<void> {
  await client.post('/auth/logout');
}

export async function requestPasswordReset(client: AxiosInstance, email: string): Promise<void> {
  await client.post('/auth/reset', { email });
}

export async function confirmPasswordReset(
  client: AxiosInstance,
  input: ResetConfirmation,
): Promise<Session> {
  const { data } = await client.post<Session>('/auth/reset/confirm', input);
  return data;
}
