import type { Selectable } from 'kysely';
import type { Alerts, Deliveries, Recipients } from '../db/schema.generated.js';

export type AlertRow = Selectable<Alerts>;
export type RecipientRow = Selectable<Recipients>;
export type DeliveryRow = Selectable<Deliveries>;
