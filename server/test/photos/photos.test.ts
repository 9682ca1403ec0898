import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { countStatuses, sendConcurrently } from '../support/concurrent-requests.js';
import { createImage, JPEG, startPhotoRequest, uploadPhoto } from '../support/photo-uploads.js';
import { db } from '../support/server.js';
import { createUser } from '../support/users.js';

describe('stored image', () => {
  async function getStoredMetadata(file: Buffer) {
    const user = await createUser();
    const upload = await uploadPhoto(user, file);
    const download = await user.api.get<Buffer>(upload.body.url);
    return sharp(download.body).metadata();
  }

  it.each(['jpeg', 'png', 'webp'] as const)('is a JPEG for a %s upload', async format => {
    const file = await createImage(40, 30).toFormat(format).toBuffer();

    expect(await getStoredMetadata(file)).toMatchObject({ format: 'jpeg', width: 40, height: 30 });
  });

  it('has no EXIF metadata', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 3/1' };
    const file = await createImage(40, 30).withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    expect(await getStoredMetadata(file)).not.toHaveProperty('exif');
  });

  it('is rotated by its EXIF orientation', async () => {
    const file = await createImage(40, 30).withMetadata({ orientation: 6 }).jpeg().toBuffer();

    expect(await getStoredMetadata(file)).toMatchObject({ width: 30, height: 40 });
  });

  it('is scaled down to 1600 pixels', async () => {
    const file = await createImage(5000, 5000).jpeg().toBuffer();

    expect(await getStoredMetadata(file)).toMatchObject({ width: 1600, height: 1600 });
  });
});

describe('upload', () => {
  it.each([
    ['90000', '2027-01-15T20:58:30.000Z'],
    ['-5', '2027-01-15T21:00:00.000Z'],
    ['undefined', '2027-01-15T21:00:00.000Z'],
  ])('with an ageMs of %s was taken at %s', async (ageMs, takenAt) => {
    const response = await uploadPhoto(await createUser(), JPEG, { ageMs });

    expect(response).toMatchObject({ status: 201, body: { takenAt } });
  });

  it.each([
    ['text', Buffer.from('not an image')],
    ['an empty file', Buffer.alloc(0)],
    ['a truncated JPEG', JPEG.subarray(0, -10)],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ])('of %s is refused', async (_description, file) => {
    const response = await uploadPhoto(await createUser(), file);

    expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
  });

  it.each([
    [1_048_575, 201],
    [1_048_576, 413],
  ])('of %i bytes gets a %i', async (byteCount, status) => {
    const response = await uploadPhoto(await createUser(), Buffer.concat([JPEG], byteCount));

    expect(response.status).toBe(status);
  });

  it('of more than 25 megapixels is refused', async () => {
    const file = await createImage(5001, 5000).jpeg().toBuffer();

    const response = await uploadPhoto(await createUser(), file);

    expect(response).toMatchObject({
      status: 413,
      body: { message: 'That photo is too large. The limit is 25 megapixels.' },
    });
  });

  it.each(['application/json', 'multipart/form-data', 'multipart/form-data; boundary=missing'])(
    'without a file is refused for %s',
    async contentType => {
      const user = await createUser();

      const response = await startPhotoRequest(user).set('Content-Type', contentType).send('{}');

      expect(response).toMatchObject({ status: 400, body: { code: 'invalid_photo' } });
    },
  );
});

describe('photo for the next alert', () => {
  it('is replaced by a new upload', async () => {
    const user = await createUser();
    const first = await uploadPhoto(user);

    const second = await uploadPhoto(user);

    expect(await user.api.get('/photos')).toMatchObject({ body: [second.body] });
    expect(await user.api.get(first.body.url)).toMatchObject({ status: 404 });
  });

  it('survives a refused upload', async () => {
    const user = await createUser();
    const upload = await uploadPhoto(user);

    await uploadPhoto(user, Buffer.from('not an image'));

    expect(await user.api.get('/photos')).toMatchObject({ body: [upload.body] });
  });

  it('is one photo after concurrent uploads', async () => {
    const user = await createUser();

    const responses = await sendConcurrently(4, () => uploadPhoto(user));

    expect(countStatuses(responses)).toEqual({ 201: 4 });
    expect((await user.api.get('/photos')).body).toHaveLength(1);
  });

  it('can be removed', async () => {
    const user = await createUser();
    const upload = await uploadPhoto(user);

    await user.api.delete(upload.body.url);

    expect(await user.api.get('/photos')).toMatchObject({ body: [] });
  });

  it('cannot be removed once it has been sent', async () => {
    const user = await createUser();
    const upload = await uploadPhoto(user);
    await db.updateTable('photos').set({ isPending: false }).execute();

    await user.api.delete(upload.body.url);

    expect(await user.api.get(upload.body.url)).toMatchObject({ status: 200 });
  });
});
