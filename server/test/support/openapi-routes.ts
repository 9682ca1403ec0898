import { readFile } from 'node:fs/promises';
import supertest from 'supertest';
import { z } from 'zod';
import { LOCATION } from './alerts.js';
import { httpServer } from './server.js';
import { PASSWORD } from './users.js';

const operationSchema = z.object({
  security: z.array(z.unknown()),
  parameters: z.array(z.object({ name: z.string(), in: z.string() })).default([]),
  requestBody: z
    .object({
      content: z.record(
        z.string(),
        z.object({ schema: z.object({ $ref: z.string().optional() }) }),
      ),
    })
    .optional(),
});

const methodSchema = z.enum(['get', 'post', 'put', 'patch', 'delete']);

const specificationSchema = z.object({
  paths: z.record(z.string(), z.record(z.string(), operationSchema)),
  components: z.object({
    schemas: z.record(z.string(), z.object({ properties: z.looseObject({}).default({}) })),
  }),
});

const specification = specificationSchema.parse(
  JSON.parse(await readFile(new URL('../../openapi.json', import.meta.url), 'utf8')),
);

export function listFieldNames(schemaName = '') {
  return Object.keys(specification.components.schemas[schemaName]?.properties ?? {});
}

/** Every route in `openapi.json`. */
export const ROUTES = Object.entries(specification.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, { security, parameters, requestBody }]) => ({
    name: `${method.toUpperCase()} ${path}`,
    method: methodSchema.parse(method),
    path,
    resource: path.split('/')[1] ?? '',
    isPublic: security.length === 0,
    hasId: path.includes('{id}'),
    queryNames: parameters.filter(parameter => parameter.in === 'query').map(({ name }) => name),
    fieldNames: listFieldNames(
      requestBody?.content['application/json']?.schema.$ref?.split('/').at(-1),
    ),
  })),
);

export type Route = (typeof ROUTES)[number];

/** Returns a body that passes the route's validation and names the resource `id`. */
export function createValidBody(route: Route, id: string) {
  const email = 'maya@example.com';
  const bodyByRouteName: Record<string, object> = {
    'POST /auth/signup': { email: 'new@example.com', password: PASSWORD },
    'POST /auth/login': { email, password: PASSWORD },
    'POST /auth/reset': { email },
    'POST /auth/reset/confirm': { email, code: '123456', password: PASSWORD },
    'PATCH /me': { name: 'Eve', timeZone: 'Asia/Tokyo' },
    'DELETE /me': { password: PASSWORD },
    'PUT /me/password': { password: PASSWORD, newPassword: 'a brand new password' },
    'POST /me/password/verify': { password: PASSWORD },
    'POST /contacts': { name: 'Eve', email: 'sam@example.com' },
    'PUT /contacts/order': { ids: [id] },
    'PATCH /contacts/{id}': { name: 'Eve' },
    'PATCH /settings': { message: 'Walking home' },
    'POST /alerts': { id, reason: 'button', location: LOCATION },
    'POST /alerts/{id}/cancel': {},
    'POST /alerts/{id}/stop': {},
    'POST /alerts/{id}/safe': {},
    'POST /alerts/{id}/location': { location: LOCATION },
    'PUT /timers/{id}': { state: 'running', durationSec: 7200, location: LOCATION },
    'POST /checkins': { id, location: LOCATION },
    'PATCH /checkins/schedule': { graceMin: 30 },
    'POST /trigger-devices': { name: 'Key ring', bleId: 'C4:7C:8D:6A:12:34' },
    'PATCH /trigger-devices/{id}': { name: 'Key ring' },
    'POST /entitlement': { receipt: JSON.stringify({ plan: 'annual', purchasedAt: new Date() }) },
  };
  const body = bodyByRouteName[route.name];
  if (body === undefined && route.fieldNames.length > 0) {
    throw new Error(`bodyByRouteName has no entry for ${route.name}`);
  }
  return body;
}

interface RouteRequest {
  token?: string;
  id: string;
  /** Any JSON value. Defaults to a valid body. */
  body?: unknown;
  query?: Record<string, unknown>;
}

export function sendRouteRequest(route: Route, request: RouteRequest) {
  const { token, id, body = createValidBody(route, id), query = {} } = request;
  const client = supertest(httpServer);
  return client[route.method](route.path.replace('{id}', () => id))
    .set(token === undefined ? {} : { Authorization: `Bearer ${token}` })
    .query(query)
    .type('json')
    .send(JSON.stringify(body));
}
