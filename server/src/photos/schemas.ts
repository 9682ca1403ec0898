import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ageMsSchema, dateTimeSchema, idSchema } from '../http/field-schemas.js';
import { describeRoute } from '../http/openapi.js';

const photoSchema = z
  .object({
    id: idSchema,
    url: z.string().describe('Relative to the API’s address. It needs the bearer token.'),
    takenAt: dateTimeSchema,
  })
  .meta({ id: 'Photo' });

export type Photo = z.infer<typeof photoSchema>;

const binarySchema = z.string().meta({ format: 'binary' });
const uploadFormSchema = z.object({ photo: binarySchema, ageMs: ageMsSchema });

/** A multipart form sends every field as text. An unreadable age never refuses the photo. */
export const uploadFieldsSchema = z.object({
  ageMs: z.coerce.number().pipe(ageMsSchema.unwrap()).catch(0),
});

export const photoRoutes: RouteConfig[] = [
  describeRoute({
    method: 'get',
    path: '/photos',
    summary: 'List the photo that goes with the next alert, if there is one',
    response: z.array(photoSchema),
  }),
  {
    ...describeRoute({
      method: 'post',
      path: '/photos',
      summary: 'Upload the photo for the next alert, replacing the previous one',
      status: 201,
      response: photoSchema,
    }),
    request: { body: { content: { 'multipart/form-data': { schema: uploadFormSchema } } } },
  },
  {
    ...describeRoute({ method: 'get', path: '/photos/{id}', summary: 'Download a photo' }),
    responses: {
      200: { description: 'Success', content: { 'image/jpeg': { schema: binarySchema } } },
    },
  },
  describeRoute({
    method: 'delete',
    path: '/photos/{id}',
    summary: 'Remove the photo for the next alert. A sent photo is deleted with its alert.',
  }),
];
