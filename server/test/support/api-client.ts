import supertest from 'supertest';
import { httpServer } from './server.js';

interface ErrorBody {
  code: string;
  message: string;
  fieldErrors?: Record<string, string>;
}

export type ApiResponse<Body> = Omit<supertest.Response, 'body'> & { body: Body };

/** Returns a client whose methods take the expected body type, for example `get<User>('/me')`. */
export function createApiClient(token?: string) {
  const headers = token === undefined ? {} : { Authorization: `Bearer ${token}` };
  const createMethod =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') =>
    async <Body = ErrorBody>(path: string, body?: object): Promise<ApiResponse<Body>> =>
      await supertest(httpServer)[method](path).set(headers).send(body);
  return {
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}

export const anonymousApi = createApiClient();
