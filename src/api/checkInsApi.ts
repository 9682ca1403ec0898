import type { AxiosInstance } from 'axios';
import type { CheckIn, CheckInInput, CheckInSchedule, CheckInScheduleUpdate } from './types';

export async function listCheckIns(client: AxiosInstance): Promise<CheckIn[]> {
  const { data } = await client.get<CheckIn[]>('/checkins');
  return data;
}

export async function createCheckIn(client: AxiosInstance, input: CheckInInput): Promise<CheckIn> {
  const { data } = await client.post<CheckIn>('/checkins', input);
  return data;
}

export async function getSchedule(client: AxiosInstance): Promise<CheckInSchedule> {
  const { data } = await client.get<CheckInSchedule>('/checkins/schedule');
  return data;
}

export async function updateSchedule(
  client: AxiosInstance,
  update: CheckInScheduleUpdate,
): Promise<CheckInSchedule> {
  const { data } = await client.patch<CheckInSchedule>('/checkins/schedule', update);
  return data;
}
