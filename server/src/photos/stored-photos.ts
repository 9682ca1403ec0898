import type { Database } from '../db/database.js';
import { createNotFoundError } from '../http/api-error.js';
import { runWithUserLock } from '../users/lock-user.js';
import { getPhotoUrl } from './photo-url.js';
import type { Photo } from './schemas.js';

function serializePhoto({ id, takenAt }: { id: string; takenAt: Date }): Photo {
  return { id, url: getPhotoUrl(id), takenAt: takenAt.toISOString() };
}

/** Returns at most one photo: the one that goes with the next alert. */
export async function listPendingPhotos(db: Database, userId: string): Promise<Photo[]> {
  const photos = await db
    .selectFrom('photos')
    .select(['id', 'takenAt'])
    .where('userId', '=', userId)
    .where('isPending', '=', true)
    .execute();
  return photos.map(serializePhoto);
}

export function replacePendingPhoto(
  db: Database,
  userId: string,
  jpeg: Buffer,
  takenAt: Date,
): Promise<Photo> {
  return runWithUserLock(db, userId, async transaction => {
    await transaction
      .deleteFrom('photos')
      .where('userId', '=', userId)
      .where('isPending', '=', true)
      .execute();
    const photo = await transaction
      .insertInto('photos')
      .values({ userId, jpeg, takenAt, createdAt: new Date() })
      .returning(['id', 'takenAt'])
      .executeTakeFirstOrThrow();
    return serializePhoto(photo);
  });
}

/** Throws a 404 unless the photo belongs to the user. */
export async function getPhotoJpeg(db: Database, userId: string, photoId: string): Promise<Buffer> {
  const { jpeg } = await db
    .selectFrom('photos')
    .select('jpeg')
    .where('id', '=', photoId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createNotFoundError('photo'));
  return jpeg;
}

/** Takes the user's lock, so that a dispatch never attaches a photo that is being deleted. */
export async function deletePendingPhoto(
  db: Database,
  userId: string,
  photoId: string,
): Promise<void> {
  await runWithUserLock(db, userId, transaction =>
    transaction
      .deleteFrom('photos')
      .where('id', '=', photoId)
      .where('userId', '=', userId)
      .where('isPending', '=', true)
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('photo')),
  );
}
