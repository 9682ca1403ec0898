import type { AxiosInstance } from 'axios';
import type { AlertSettings, AlertSettingsUpdate } from './types';

export async function getSettings(client: AxiosInstance): Promise<AlertSettings> {
  const { data } = await client.get<AlertSettings>('/settings');
  return data;
}

export async function updateSettings(
  client: AxiosInstance,
  update: AlertSettingsUpdate,
): Promise<AlertSettings> {
  const { data } = await client.patch<AlertSettings>('/settings', update);
  return data;
}
