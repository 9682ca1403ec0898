import type { Database } from '../db/database.js';
import type { Channel } from '../db/schema.generated.js';

const FAILURE_COLUMN_BY_CHANNEL = {
  sms: 'hasSmsFailed',
  call: 'hasCallFailed',
  email: 'hasEmailFailed',
} as const;

interface AddressResult {
  userId: string;
  /** An email address or an E.164 number. */
  address: string;
  channel: Channel;
  /** True for a permanent failure, false for a success. */
  hasFailed: boolean;
}

/** Records the result of the last delivery, which the user sees as a contact's `failedChannels`. */
export async function recordAddressResult(db: Database, result: AddressResult): Promise<void> {
  const column = FAILURE_COLUMN_BY_CHANNEL[result.channel];
  await db
    .updateTable('contactAddresses')
    .set(column, result.hasFailed)
    .where('userId', '=', result.userId)
    .where('address', '=', result.address)
    .where(column, '!=', result.hasFailed)
    .execute();
}
