import type { Selectable } from 'kysely';
import type { AlertSnapshot, MessageUser } from '../alerts/messages/message-input.js';
import type { Database } from '../db/database.js';
import type { Alerts, Users } from '../db/schema.generated.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LINK_LIFETIME_MS = 30 * DAY_MS;
const LINK_LIFETIME_AFTER_CONTACT_RESOLUTION_MS = DAY_MS;

/** Ignores the punctuation that follows a link when it is copied out of a sentence. */
const TOKEN_PATTERN = /^[0-9a-f]+/;

type EmergencyNotes = Pick<Selectable<Users>, 'homeAddress' | 'accessNotes' | 'medicalNotes'>;

/** One contact's access to one alert. */
export interface AlertLink extends AlertSnapshot {
  token: string;
  recipientId: string;
  alert: Selectable<Alerts>;
  user: MessageUser & EmergencyNotes;
}

function getExpiryTimeMs({ resolution, resolvedAt, createdAt }: Selectable<Alerts>): number {
  return resolution === 'contact' && resolvedAt !== null
    ? resolvedAt.getTime() + LINK_LIFETIME_AFTER_CONTACT_RESOLUTION_MS
    : createdAt.getTime() + LINK_LIFETIME_MS;
}

/** Throws a 404 for an unknown or revoked link, and a 410 for an expired one. */
export async function getAlertLink(db: Database, pathSegment: string): Promise<AlertLink> {
  const [token = ''] = TOKEN_PATTERN.exec(pathSegment.toLowerCase()) ?? [];
  const { recipientId, ...alert } = await db
    .selectFrom('recipients')
    .innerJoin('alerts', 'alerts.id', 'recipients.alertId')
    .selectAll('alerts')
    .select('recipients.id as recipientId')
    .where('linkToken', '=', token)
    .where('contactId', 'is not', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('link'));
  const now = new Date();
  if (getExpiryTimeMs(alert) <= now.getTime()) {
    throw new ApiError(410, 'link_expired', 'This link has expired.');
  }
  const user = await db
    .selectFrom('users')
    .select(['name', 'email', 'phone', 'timeZone', 'emergencyNumber'])
    .select(['homeAddress', 'accessNotes', 'medicalNotes'])
    .where('id', '=', alert.userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('link'));
  return { token, recipientId, alert, user, now };
}

/** The location, message and photo stay visible until the user has confirmed that they are safe. */
export function canSeeDetails({ alert: { reason, resolution } }: AlertLink): boolean {
  const isUnconfirmed = resolution === 'contact' || resolution === 'expired';
  return resolution === null || (isUnconfirmed && reason !== 'test');
}

/** Whoever forced the user to cancel could also make them tell a contact that all is well. */
export function canResolveAlert({ alert }: AlertLink): boolean {
  return alert.resolution === null && alert.reason !== 'duress';
}
