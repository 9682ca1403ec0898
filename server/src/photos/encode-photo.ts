import pLimit from 'p-limit';
import sharp from 'sharp';
import { ApiError } from '../http/api-error.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_INPUT_PIXELS = 25_000_000;
const MAX_OUTPUT_EDGE_PX = 1600;

/** sharp shares libuv's four threads with bcrypt and with the DNS lookups that alerts need. */
const runInImageQueue = pLimit(1);

function createInvalidPhotoError(): ApiError {
  return new ApiError(
    400,
    'invalid_photo',
    'We couldn’t read that file as a photo. Use a JPEG, PNG or WebP image.',
  );
}

async function convertToJpeg(upload: Buffer): Promise<Buffer> {
  // Reading the header decodes no pixels, so the size check below can give its own error.
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const { format, width, height } = await image.metadata();
  if (!ACCEPTED_FORMATS.includes(format)) {
    throw createInvalidPhotoError();
  }
  if (width * height > MAX_INPUT_PIXELS) {
    throw new ApiError(413, 'too_large', 'That photo is too large. The limit is 25 megapixels.');
  }
  return image
    .autoOrient()
    .resize(MAX_OUTPUT_EDGE_PX, MAX_OUTPUT_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

/** Returns `upload` as an upright JPEG without metadata, or throws a 4xx. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  try {
    return await runInImageQueue(convertToJpeg, upload);
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidPhotoError();
  }
}
