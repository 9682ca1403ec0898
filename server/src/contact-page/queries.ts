import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import type { AlertLink } from './alert-link.js';

export interface Responder {
  id: string;
  name: string;
  respondedAt: Date;
}

export function listResponders(db: Database, { alert }: AlertLink): Promise<Responder[]> {
  return db
    .selectFrom('recipients')
    .select(['id', 'name', 'respondedAt'])
    .where('alertId', '=', alert.id)
    .where('respondedAt', 'is not', null)
    .$narrowType<{ respondedAt: Date }>()
    .orderBy('respondedAt')
    .orderBy('sortOrder')
    .execute();
}

/**
 * Returns true if another real alert of the user is active, or outlasted this one and then ended
 * without the user's confirmation. This alert's ending is then no evidence that they are safe.
 */
export async function hasOtherOpenAlert(db: Database, { alert, now }: AlertLink): Promise<boolean> {
  const otherAlert = await db
    .selectFrom('alerts')
    .select('id')
    .where('userId', '=', alert.userId)
    .where('id', '<>', alert.id)
    .where('reason', '<>', 'test')
    .where(eb =>
      eb.or([
        eb('resolvedAt', 'is', null),
        eb.and([
          eb('resolution', 'in', ['contact', 'expired']),
          eb('resolvedAt', '>', alert.resolvedAt ?? now),
        ]),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
  return otherAlert !== undefined;
}

export async function findPhotoTime(db: Database, { alert }: AlertLink): Promise<Date | null> {
  if (alert.photoId === null) {
    return null;
  }
  const photo = await db
    .selectFrom('photos')
    .select('takenAt')
    .where('id', '=', alert.photoId)
    .executeTakeFirst();
  return photo?.takenAt ?? null;
}

export async function getPhotoJpeg(db: Database, { alert }: AlertLink): Promise<Buffer> {
  const { jpeg } = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', alert.photoId)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo'));
  return jpeg;
}
