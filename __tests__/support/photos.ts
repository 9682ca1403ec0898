import type { Photo } from '../../src/api/types';
import { START_TIME } from './fixtures';
import type { TestApplication } from './startApplication';

export const PHOTO: Photo = { id: 'photo-1', url: '/photos/photo-1', takenAt: START_TIME };

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff);

export function mockPhotoRoutes({ api, server }: TestApplication) {
  api.onGet(PHOTO.url).reply(() => [200, JPEG_BYTES.buffer]);
  api.onPost('/photos').reply(() => {
    server.photos = [PHOTO];
    return [201, PHOTO];
  });
  api.onDelete(PHOTO.url).reply(() => {
    const hasPhoto = server.photos.length > 0;
    server.photos = [];
    return hasPhoto ? [204] : [404, { code: 'not_found', message: 'We couldn’t find that photo.' }];
  });
}
