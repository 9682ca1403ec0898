import { millisecondsInDay } from 'date-fns/constants';
import type { Selectable } from 'kysely';
import { isCallingUnsafe } from '../alerts/messages/advice.js';
import type { AlertSnapshot, MessageUser } from '../alerts/messages/message-input.js';
import type { AlertRow } from '../alerts/rows.js';
import type { Database } from '../db/database.js';
import type { Users } from '../db/schema.generated.js';
import { ApiError, createNotFoundError } from '../http/api-error.js';
import {
  findLaterConfirmation,
  hasActiveDuressAlert,
  isEndedByUser,
  listLaterAlerts,
  type LaterAlert,
} from './later-alerts.js';
import { parseLinkToken } from './link-token.js';

const LINK_LIFETIME_MS = 30 * millisecondsInDay;
const LINK_LIFETIME_AFTER_CONTACT_RESOLUTION_MS = millisecondsInDay;

type EmergencyNotes = Pick<Selectable<Users>, 'homeAddress' | 'accessNotes' | 'medicalNotes'>;

/** One contact's access to one alert. */
export interface AlertLink extends AlertSnapshot {
  token: string;
  recipientId: string;
  alert: AlertRow;
  user: MessageUser & EmergencyNotes;
  laterAlerts: LaterAlert[];
}

function getExpiryTimeMs({ resolution, resolvedAt, createdAt }: AlertRow): number {
  return resolution === 'contact' && resolvedAt !== null
    ? resolvedAt.getTime() + LINK_LIFETIME_AFTER_CONTACT_RESOLUTION_MS
    : createdAt.getTime() + LINK_LIFETIME_MS;
}

/** Throws a 404 for an unknown or revoked link, and a 410 for an expired one. */
export async function getAlertLink(db: Database, pathSegment: string): Promise<AlertLink> {
  const token = parseLinkToken(pathSegment);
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
  const laterAlerts = await listLaterAlerts(db, alert, now);
  const hasOtherDuressAlert = hasActiveDuressAlert(laterAlerts);
  return { token, recipientId, alert, user, laterAlerts, hasOtherDuressAlert, now };
}

/** The location, message and photo stay visible until the user has confirmed that they are safe. */
export function canSeeDetails({ alert, laterAlerts }: AlertLink): boolean {
  const isConfirmed = isEndedByUser(alert) || findLaterConfirmation(laterAlerts) !== undefined;
  return alert.resolution === null || (!isConfirmed && alert.reason !== 'test');
}

/** Whoever forced the user to cancel could also make them tell a contact that all is well. */
export function canResolveAlert(link: AlertLink): boolean {
  return link.alert.resolution === null && !isCallingUnsafe(link);
}
