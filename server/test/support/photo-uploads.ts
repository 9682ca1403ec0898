import sharp from 'sharp';
import supertest from 'supertest';
import type { Photo } from '../../src/photos/schemas.js';
import type { ApiResponse } from './api-client.js';
import { httpServer } from './server.js';
import type { TestUser } from './users.js';

export function createImage(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export const JPEG = await createImage(40, 30).jpeg().toBuffer();

export function startPhotoRequest(user: TestUser) {
  return supertest(httpServer).post('/photos').auth(user.token, { type: 'bearer' });
}

export async function uploadPhoto(
  user: TestUser,
  file: Buffer = JPEG,
  fields: Record<string, string> = {},
): Promise<ApiResponse<Photo>> {
  return await startPhotoRequest(user).field(fields).attach('photo', file, 'photo.jpg');
}
