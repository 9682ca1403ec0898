import type { AxiosInstance } from 'axios';
import type { Timer, TimerInput } from './types';

export async function listTimers(client: AxiosInstance): Promise<Timer[]> {
  const { data } = await client.get<Timer[]>('/timers');
  return data;
}

export async function putTimer(
  client: AxiosInstance,
  id: string,
  input: TimerInput,
): Promise<Timer> {
  const { data } = await client.put<Timer>(`/timers/${id}`, input);
  return data;
}
