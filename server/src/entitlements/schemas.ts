import { z } from 'zod';
import { dateTimeSchema } from '../http/field-schemas.js';
import { describeRoute } from '../http/openapi.js';

export const planSchema = z.enum(['free', 'monthly', 'annual', 'pass']).meta({ id: 'Plan' });

const entitlementSchema = z
  .object({
    plan: planSchema,
    active: z.boolean().describe('A paid plan is in effect.'),
    expiresAt: dateTimeSchema.nullable().describe('When the paid plan ends, or when it ended.'),
    source: z.string(),
  })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;

export const purchaseInputSchema = z.object({ receipt: z.string() }).meta({ id: 'PurchaseInput' });

export const entitlementRoutes = [
  describeRoute({
    method: 'get',
    path: '/entitlement',
    summary: 'Get the plan in effect',
    response: entitlementSchema,
  }),
  describeRoute({
    method: 'post',
    path: '/entitlement',
    summary: 'Verify a store receipt and grant its plan',
    body: purchaseInputSchema,
    response: entitlementSchema,
  }),
];
