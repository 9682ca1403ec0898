import { MAX_PHOTO_BYTES } from './PhotosService';

const JPEG_QUALITY = 75;
const LONG_EDGES_PX = [1600, 1200, 800];

/** The parts of a react-native-nitro-image `Image` that compression uses. */
export interface ResizableImage {
  width: number;
  height: number;
  resizeAsync: (width: number, height: number) => Promise<ResizableImage>;
  toEncodedImageDataAsync: (format: 'jpg', quality: number) => Promise<{ buffer: ArrayBuffer }>;
  saveToTemporaryFileAsync: (format: 'jpg', quality: number) => Promise<string>;
}

/** Saves the largest size of `image` that is under `MAX_PHOTO_BYTES`, and returns its file URI. */
export async function saveCompressedJpeg(image: ResizableImage): Promise<string> {
  const { width, height } = image;
  for (const longEdgePx of LONG_EDGES_PX) {
    const scale = Math.min(1, longEdgePx / Math.max(width, height));
    const resized = await image.resizeAsync(Math.round(width * scale), Math.round(height * scale));
    const { buffer } = await resized.toEncodedImageDataAsync('jpg', JPEG_QUALITY);
    if (buffer.byteLength < MAX_PHOTO_BYTES) {
      return `file://${await resized.saveToTemporaryFileAsync('jpg', JPEG_QUALITY)}`;
    }
  }
  throw new Error(`The ${width}x${height} image does not compress below ${MAX_PHOTO_BYTES} bytes`);
}
