import type { Database } from '../db/database.js';
import { formatDateTime } from '../messaging/format.js';
import type { AlertLink } from './alert-link.js';

/** A photo can be days older than its alert, so the caption always has the date. */
export async function findPhotoCaption(
  db: Database,
  { alert, user }: AlertLink,
): Promise<string | null> {
  if (alert.photoId === null) {
    return null;
  }
  const photo = await db
    .selectFrom('photos')
    .select('takenAt')
    .where('id', '=', alert.photoId)
    .executeTakeFirst();
  return photo === undefined ? null : `Taken at ${formatDateTime(photo.takenAt, user.timeZone)}`;
}
