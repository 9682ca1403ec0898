import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../http/api-error.js';

const MAX_UPLOAD_BYTES = 1024 * 1024 - 1;

const parseMultipartForm = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, fields: 5, fieldSize: 100 } }).single('photo'),
);

function createUnreadableUploadError(): ApiError {
  return new ApiError(400, 'invalid_photo', 'The photo didn’t arrive. Try again.');
}

/** Returns the bytes of the form's `photo` part, and puts its other fields in `request.body`. */
export async function readUpload(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartForm(request, response);
  } catch (error) {
    throw error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE'
      ? new ApiError(413, 'too_large', 'That photo is too large. The limit is 1 MB.')
      : createUnreadableUploadError();
  }
  if (request.file === undefined) {
    throw createUnreadableUploadError();
  }
  return request.file.buffer;
}
