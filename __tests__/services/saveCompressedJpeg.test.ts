import {
  saveCompressedJpeg,
  type ResizableImage,
} from '../../src/services/photos/saveCompressedJpeg';

function createImage(width: number, height: number, bytesPerPixel: number): ResizableImage {
  return {
    width,
    height,
    resizeAsync: (newWidth, newHeight) =>
      Promise.resolve(createImage(newWidth, newHeight, bytesPerPixel)),
    toEncodedImageDataAsync: () =>
      Promise.resolve({ buffer: new ArrayBuffer(width * height * bytesPerPixel) }),
    saveToTemporaryFileAsync: () => Promise.resolve(`/cache/${width}x${height}.jpg`),
  };
}

it('scales the long edge to 1600 pixels', async () => {
  expect(await saveCompressedJpeg(createImage(3000, 4000, 0.25))).toBe(
    'file:///cache/1200x1600.jpg',
  );
});

it('scales a noisy photo further, until it is under 1 MB', async () => {
  expect(await saveCompressedJpeg(createImage(4000, 3000, 1))).toBe('file:///cache/800x600.jpg');
});

it('does not enlarge a small photo', async () => {
  expect(await saveCompressedJpeg(createImage(640, 480, 0.25))).toBe('file:///cache/640x480.jpg');
});

it('rejects when the smallest size is still too large', async () => {
  await expect(saveCompressedJpeg(createImage(4000, 3000, 3))).rejects.toThrow(
    'The 4000x3000 image does not compress below 1000000 bytes',
  );
});
