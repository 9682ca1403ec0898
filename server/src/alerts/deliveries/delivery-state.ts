/** These run for every message, and are plain SQL because the query builder slows a burst. */
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DeliveryError, DeliveryState } from '../../db/schema.generated.js';
import type { DeliveryRow } from '../rows.js';

interface StateChange {
  state: Exclude<DeliveryState, 'queued'>;
  error?: DeliveryError | null;
  providerId?: string | null;
}

/** States only move forward, because a provider's reports can overtake each other and the send. */
const PREVIOUS_STATES: Record<StateChange['state'], DeliveryState[]> = {
  skipped: ['queued'],
  sent: ['queued'],
  delivered: ['queued', 'sent'],
  failed: ['queued', 'sent'],
};

/** Returns false if the ending of the alert, or another job, changed the delivery first. */
export async function recordAttempt(
  db: Database,
  { id, attemptCount }: Pick<DeliveryRow, 'id' | 'attemptCount'>,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update deliveries
    set attempt_count = attempt_count + 1, attempted_at = ${new Date()}, is_in_flight = true
    where id = ${id} and state = 'queued' and attempt_count = ${attemptCount}
  `.execute(db);
  return numAffectedRows === 1n;
}

/** Returns false, and changes nothing, if the delivery is already at or past `state`. */
export async function advanceState(
  db: Database,
  deliveryId: string,
  { state, error = null, providerId = null }: StateChange,
): Promise<boolean> {
  const { numAffectedRows } = await sql`
    update deliveries
    set state = ${state}, error = ${error}, provider_id = coalesce(${providerId}, provider_id),
      is_in_flight = false
    where id = ${deliveryId} and state = any(${PREVIOUS_STATES[state]})
  `.execute(db);
  return numAffectedRows === 1n;
}
