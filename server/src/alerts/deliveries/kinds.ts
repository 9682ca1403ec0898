import type { DeliveryKind } from '../../db/schema.generated.js';

/** The kinds that are sent after an alert has ended. Every other kind needs it to be active. */
export const ENDING_KINDS: DeliveryKind[] = ['all_clear', 'contact_resolution'];
