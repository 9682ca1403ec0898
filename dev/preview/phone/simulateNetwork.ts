import { AxiosError, type AxiosAdapter, type AxiosInstance } from 'axios';
import type { NetworkMode } from '../PreviewPhone';

const OFFLINE_ADAPTERS: Record<Exclude<NetworkMode, 'online'>, AxiosAdapter> = {
  airplane: config =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config)),
  captivePortal: config =>
    Promise.resolve({
      status: 200,
      statusText: 'OK',
      headers: { 'content-type': 'text/html' },
      data: '<!doctype html><title>Guest Wi-Fi</title><h1>Sign in to use this network</h1>',
      config,
    }),
};

/** Keeps the requests of `apiClient` from reaching the server unless the mode is `online`. */
export function simulateNetwork(apiClient: AxiosInstance, getMode: () => NetworkMode): void {
  apiClient.interceptors.request.use(config => {
    const mode = getMode();
    return mode === 'online' ? config : { ...config, adapter: OFFLINE_ADAPTERS[mode] };
  });
}
