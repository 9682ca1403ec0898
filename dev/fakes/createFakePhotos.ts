import type { PhotosService } from '../../src/services/photos/PhotosService';

export interface FakePhotos extends PhotosService {
  /** Makes `compressPhoto` reject with `error`, until it is set to null. */
  setCompressionError: (error: Error | null) => void;
}

export function createFakePhotos(): FakePhotos {
  let compressionError: Error | null = null;
  return {
    compressPhoto: sourceUri => {
      if (compressionError) {
        return Promise.reject(compressionError);
      }
      const uri = sourceUri.replace(/\.jpg$/, '-compressed.jpg');
      return Promise.resolve({
        uri,
        createFormData: fieldName => {
          const formData = new FormData();
          formData.append(fieldName, uri);
          return formData;
        },
      });
    },
    setCompressionError: error => {
      compressionError = error;
    },
  };
}
