import { z } from 'zod';
import { createTextSchema, dateTimeSchema, idSchema } from '../http/field-schemas.js';
import { nameSchema } from '../http/identity-schemas.js';
import { describeRoute } from '../http/openapi.js';

const batteryPercentSchema = z.int().min(0).max(100).nullable();

const triggerDeviceSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    bleId: z.string(),
    batteryPercent: batteryPercentSchema,
    lastSeen: dateTimeSchema,
  })
  .meta({ id: 'TriggerDevice' });

export type TriggerDevice = z.infer<typeof triggerDeviceSchema>;

export const triggerDeviceInputSchema = z
  .object({
    name: nameSchema,
    bleId: createTextSchema(100).min(1),
    batteryPercent: batteryPercentSchema.optional(),
  })
  .meta({ id: 'TriggerDeviceInput' });

export type TriggerDeviceInput = z.infer<typeof triggerDeviceInputSchema>;

export const triggerDeviceUpdateSchema = z
  .object({
    name: nameSchema,
    batteryPercent: batteryPercentSchema,
    isSeen: z.boolean().describe('Sets `lastSeen` to now.'),
  })
  .partial()
  .meta({ id: 'TriggerDeviceUpdate' });

export type TriggerDeviceUpdate = z.infer<typeof triggerDeviceUpdateSchema>;

export const triggerDeviceRoutes = [
  describeRoute({
    method: 'get',
    path: '/trigger-devices',
    summary: 'List the paired Bluetooth buttons',
    response: z.array(triggerDeviceSchema),
  }),
  describeRoute({
    method: 'post',
    path: '/trigger-devices',
    summary: 'Pair a Bluetooth button, or update the one with the same `bleId`',
    body: triggerDeviceInputSchema,
    status: 201,
    response: triggerDeviceSchema,
  }),
  describeRoute({
    method: 'patch',
    path: '/trigger-devices/{id}',
    summary: 'Update a Bluetooth button',
    body: triggerDeviceUpdateSchema,
    response: triggerDeviceSchema,
  }),
  describeRoute({
    method: 'delete',
    path: '/trigger-devices/{id}',
    summary: 'Remove a Bluetooth button',
  }),
];
