import type { AxiosInstance } from 'axios';
import type { TriggerDevice, TriggerDeviceInput, TriggerDeviceUpdate } from './types';

export async function listTriggerDevices(client: AxiosInstance): Promise<TriggerDevice[]> {
  const { data } = await client.get<TriggerDevice[]>('/trigger-devices');
  return data;
}

export async function createTriggerDevice(
  client: AxiosInstance,
  input: TriggerDeviceInput,
): Promise<TriggerDevice> {
  const { data } = await client.post<TriggerDevice>('/trigger-devices', input);
  return data;
}

export async function updateTriggerDevice(
  client: AxiosInstance,
  id: string,
  update: TriggerDeviceUpdate,
): Promise<TriggerDevice> {
  const { data } = await client.patch<TriggerDevice>(`/trigger-devices/${id}`, update);
  return data;
}

export async function deleteTriggerDevice(client: AxiosInstance, id: string): Promise<void> {
  await client.delete(`/trigger-devices/${id}`);
}
