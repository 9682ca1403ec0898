import type { Selectable } from 'kysely';
import type { Database } from '../db/database.js';
import type { Channel, Contacts } from '../db/schema.generated.js';
import { selectChannels } from './channels.js';

export interface ListedContact extends Selectable<Contacts> {
  optedOutChannels: Channel[];
  /** The channels on which the last delivery failed permanently. */
  failedChannels: Channel[];
  /** Null for a contact without an email address. Only the contact may see it. */
  optOutToken: string | null;
}

/** Returns the user's contacts in the order in which a sequential alert tries them. */
export async function listContacts(db: Database, userId: string): Promise<ListedContact[]> {
  const rows = await db
    .selectFrom('contacts')
    .leftJoin('contactAddresses as emailAddress', join =>
      join
        .on('emailAddress.userId', '=', userId)
        .onRef('emailAddress.address', '=', 'contacts.email'),
    )
    .leftJoin('contactAddresses as phoneAddress', join =>
      join
        .on('phoneAddress.userId', '=', userId)
        .onRef('phoneAddress.address', '=', 'contacts.phone'),
    )
    .leftJoin('smsOptOuts', 'smsOptOuts.phone', 'contacts.phone')
    .selectAll('contacts')
    .select([
      'emailAddress.optOutToken',
      'emailAddress.optedOutAt as emailOptedOutAt',
      'smsOptOuts.createdAt as smsOptedOutAt',
      'emailAddress.hasEmailFailed',
      'phoneAddress.hasSmsFailed',
      'phoneAddress.hasCallFailed',
    ])
    .where('contacts.userId', '=', userId)
    .orderBy('contacts.sortOrder')
    .execute();

  return rows.map(
    ({
      emailOptedOutAt,
      smsOptedOutAt,
      hasEmailFailed,
      hasSmsFailed,
      hasCallFailed,
      ...contact
    }) => ({
      ...contact,
      optedOutChannels: selectChannels({
        sms: smsOptedOutAt !== null,
        call: false,
        email: emailOptedOutAt !== null,
      }),
      failedChannels: selectChannels({
        sms: hasSmsFailed,
        call: hasCallFailed,
        email: hasEmailFailed,
      }),
    }),
  );
}
