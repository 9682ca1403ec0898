import type { AxiosRequestConfig } from 'axios';

export function parseBody<Body>(config: AxiosRequestConfig) {
  return JSON.parse(config.data as string) as Body;
}

/** Returns the `id` of a request to `/<resource>/<id>` or to a path below it. */
export function getResourceId(config: AxiosRequestConfig) {
  return config.url?.split('/')[2] ?? '';
}

/** Converts the `ageMs` of a request to a timestamp, as the server does. */
export function subtractFromNow(ageMs?: number | null) {
  return new Date(Date.now() - (ageMs ?? 0)).toISOString();
}
