import axios, { type AxiosInstance, type AxiosResponse } from 'axios';
import { ApiError, createUnreachableError } from './ApiError';
import type { TokenStore } from './createTokenStore';
import type { ErrorBody } from './types';

const REQUEST_TIMEOUT_MS = 10_000;
const SERVER_HEADER_NAME = 'holdfast-api-version';

function isObject(body: unknown): body is object {
  return typeof body === 'object' && body !== null;
}

function isErrorBody(body: unknown): body is ErrorBody {
  return isObject(body) && 'code' in body && typeof body.code === 'string' && 'message' in body;
}

/** A Wi-Fi login page or a proxy can answer with any status and body, but lacks the header. */
function validateResponse({ status, headers, data }: AxiosResponse<unknown>): void {
  if (!headers[SERVER_HEADER_NAME]) {
    throw createUnreachableError();
  }
  if (status >= 300) {
    throw isErrorBody(data) ? new ApiError(status, data) : createUnreachableError();
  }
  if (status !== 204 && !isObject(data)) {
    throw createUnreachableError();
  }
}

/** Returns a client that adds the bearer token and rejects only with `ApiError`. */
export function createApiClient(baseURL: string, tokenStore: TokenStore): AxiosInstance {
  const client = axios.create({ baseURL, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  async function getAuthorization(): Promise<string | undefined> {
    const token = await tokenStore.getToken().catch(() => {
      throw createUnreachableError();
    });
    return token === null ? undefined : `Bearer ${token}`;
  }

  client.interceptors.request.use(async config => {
    config.headers.Authorization = await getAuthorization();
    return config;
  });
  client.interceptors.response.use(
    async response => {
      // A response that outlives its session must not write to the next session's state.
      if (response.config.headers.Authorization !== (await getAuthorization())) {
        throw createUnreachableError();
      }
      validateResponse(response);
      return response;
    },
    () => Promise.reject(createUnreachableError()),
  );
  return client;
}
