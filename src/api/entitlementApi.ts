import type { AxiosInstance } from 'axios';
import type { Entitlement } from './types';

export async function getEntitlement(client: AxiosInstance): Promise<Entitlement> {
  const { data } = await client.get<Entitlement>('/entitlement');
  return data;
}

export async function submitReceipt(client: AxiosInstance, receipt: string): Promise<Entitlement> {
  const { data } = await client.post<Entitlement>('/entitlement', { receipt });
  return data;
}
