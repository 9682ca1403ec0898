import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { idSchema } from './field-schemas.js';

const errorSchema = z
  .object({
    code: z.string(),
    message: z.string().describe('Fit to show to the user.'),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorBody' });

const idParamsSchema = z.object({ id: idSchema });

interface JsonRoute {
  method: RouteConfig['method'];
  path: string;
  summary: string;
  isPublic?: boolean;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Defaults to 200 with a `response`, and to 204 without one. */
  status?: number;
  response?: z.ZodType;
}

function describeJson(schema: z.ZodType): { content: Record<string, { schema: z.ZodType }> } {
  return { content: { 'application/json': { schema } } };
}

/** Returns the OpenAPI description of a route that takes and returns JSON. */
export function describeRoute(route: JsonRoute): RouteConfig {
  const { method, path, summary, isPublic, query, body, response } = route;
  const status = route.status ?? (response ? 200 : 204);
  return {
    method,
    path,
    summary,
    security: isPublic ? [] : [{ bearerAuth: [] }],
    request: {
      params: path.includes('{id}') ? idParamsSchema : undefined,
      query,
      body: body && { required: true, ...describeJson(body) },
    },
    responses: {
      [status]: { description: 'Success', ...(response && describeJson(response)) },
      default: { description: 'Error', ...describeJson(errorSchema) },
    },
  };
}
