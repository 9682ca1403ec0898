import type { Database } from '../db/database.js';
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
