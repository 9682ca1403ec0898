import type { CompressedPhoto } from '../../../src/services/photos/PhotosService';

/** Rasterises the preview camera's scene, so that the server receives a real JPEG. */
export async function compressPhoto(uri: string): Promise<CompressedPhoto> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const canvas = new OffscreenCanvas(image.naturalWidth, image.naturalHeight);
  canvas.getContext('2d')?.drawImage(image, 0, 0);
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });

  return {
    uri,
    createFormData: fieldName => {
      const formData = new FormData();
      formData.append(fieldName, jpeg);
      return formData;
    },
  };
}
