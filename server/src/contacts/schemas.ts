import { z } from 'zod';
import { channelSchema, dateTimeSchema, idSchema } from '../http/field-schemas.js';
import { nameSchema, optionalEmailSchema, phoneInputSchema } from '../http/identity-schemas.js';
import { describeRoute } from '../http/openapi.js';

const contactSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    phone: z.string().nullable(),
    email: z.string().nullable(),
    useSms: z.boolean(),
    useCall: z.boolean(),
    useEmail: z.boolean(),
    receivesCheckIn: z.boolean(),
    order: z.int(),
    optedOutChannels: z.array(channelSchema),
    failedChannels: z.array(channelSchema).describe('The last delivery failed permanently.'),
    createdAt: dateTimeSchema,
  })
  .meta({ id: 'Contact' });

export type Contact = z.infer<typeof contactSchema>;

export const contactInputSchema = z
  .object({
    name: nameSchema,
    phone: phoneInputSchema.nullish(),
    email: optionalEmailSchema,
    useSms: z.boolean().optional(),
    useCall: z.boolean().optional(),
    useEmail: z.boolean().optional(),
    receivesCheckIn: z.boolean().optional(),
    sendIntroduction: z
      .boolean()
      .optional()
      .describe('Email the contact what to expect, once per address.'),
  })
  .meta({ id: 'ContactInput' });

export type ContactInput = z.infer<typeof contactInputSchema>;

export const contactUpdateSchema = contactInputSchema.partial().meta({ id: 'ContactUpdate' });

export type ContactUpdate = z.infer<typeof contactUpdateSchema>;

export const contactOrderSchema = z.object({ ids: z.array(idSchema) }).meta({ id: 'ContactOrder' });

export const contactRoutes = [
  describeRoute({
    method: 'get',
    path: '/contacts',
    summary: 'List the contacts in order',
    response: z.array(contactSchema),
  }),
  describeRoute({
    method: 'post',
    path: '/contacts',
    summary: 'Add a contact',
    body: contactInputSchema,
    status: 201,
    response: contactSchema,
  }),
  describeRoute({
    method: 'put',
    path: '/contacts/order',
    summary: 'Set the order of the contacts. Those not in `ids` follow in their previous order.',
    body: contactOrderSchema,
    response: z.array(contactSchema),
  }),
  describeRoute({
    method: 'patch',
    path: '/contacts/{id}',
    summary: 'Update a contact',
    body: contactUpdateSchema,
    response: contactSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/contacts/{id}',
    summary: 'Delete a contact and revoke their links',
  }),
];
