import type { AxiosInstance } from 'axios';
import type { Alert, AlertInput, AlertPage, LocationInput, UserResolution } from './types';

const ENDING_PATHS: Record<UserResolution, string> = {
  cancelled: 'cancel',
  stopped: 'stop',
  safe: 'safe',
};

export async function createAlert(client: AxiosInstance, input: AlertInput): Promise<Alert> {
  const { data } = await client.post<Alert>('/alerts', input);
  return data;
}

export async function getAlert(client: AxiosInstance, id: string): Promise<Alert> {
  const { data } = await client.get<Alert>(`/alerts/${id}`);
  return data;
}

export async function listAlerts(client: AxiosInstance, cursor?: string): Promise<AlertPage> {
  const { data } = await client.get<AlertPage>('/alerts', { params: { cursor } });
  return data;
}

export async function listActiveAlerts(client: AxiosInstance): Promise<AlertPage> {
  const { data } = await client.get<AlertPage>('/alerts', { params: { filter: 'active' } });
  return data;
}

export async function endAlert(
  client: AxiosInstance,
  id: string,
  resolution: UserResolution,
  ageMs: number,
): Promise<Alert> {
  const { data } = await client.post<Alert>(`/alerts/${id}/${ENDING_PATHS[resolution]}`, { ageMs });
  return data;
}

export async function postLocation(
  client: AxiosInstance,
  id: string,
  location: LocationInput,
): Promise<Alert> {
  const { data } = await client.post<Alert>(`/alerts/${id}/location`, { location });
  return data;
}

export async function deleteAlert(client: AxiosInstance, id: string): Promise<void> {
  await client.delete(`/alerts/${id}`);
}

export async function deleteEndedAlerts(client: AxiosInstance): Promise<void> {
  await client.delete('/alerts');
}
