import { Router } from 'express';
import type { Context } from '../context.js';
import { parseResourceId } from '../http/field-schemas.js';
import { requireSession } from '../http/sessions.js';
import { encodePhoto } from './encode-photo.js';
import { readUpload } from './read-upload.js';
import { uploadFieldsSchema } from './schemas.js';
import {
  deletePendingPhoto,
  getPhotoJpeg,
  listPendingPhotos,
  replacePendingPhoto,
} from './stored-photos.js';

export function createPhotoRouter({ db }: Context): Router {
  const router = Router();

  router.get('/photos', async (request, response) => {
    const { userId } = await requireSession(db, request);
    response.json(await listPendingPhotos(db, userId));
  });

  router.post('/photos', async (request, response) => {
    const { userId } = await requireSession(db, request);
    // `ageMs` counts from the start of the upload, which can be long on a poor connection.
    const startTimeMs = Date.now();
    const jpeg = await encodePhoto(await readUpload(request, response));
    const takenAt = new Date(startTimeMs - uploadFieldsSchema.parse(request.body).ageMs);
    response.status(201).json(await replacePendingPhoto(db, userId, jpeg, takenAt));
  });

  router.get('/photos/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    const jpeg = await getPhotoJpeg(db, userId, parseResourceId(request.params.id, 'photo'));
    response.type('jpeg').send(jpeg);
  });

  router.delete('/photos/:id', async (request, response) => {
    const { userId } = await requireSession(db, request);
    await deletePendingPhoto(db, userId, parseResourceId(request.params.id, 'photo'));
    response.sendStatus(204);
  });

  return router;
}
