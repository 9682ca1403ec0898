import type { PhotosService } from '../../src/services/photos/PhotosService';

export interface FakePhotos extends PhotosService {
  /** Returns the source and the result of each compression since the last deletion. */
  listFileUris: () => string[];
  /** Makes `compressPhoto` reject with `error`, until it is set to null. */
  setCompressionError: (error: Error | null) => void;
}

export function createFakePhotos(): FakePhotos {
  let compressionError: Error | null = null;
  const fileUris = new Set<string>();
  return {
    compressPhoto: sourceUri => {
      fileUris.add(sourceUri);
      if (compressionError) {
        return Promise.reject(compressionError);
      }
      const uri = sourceUri.replace(/\.jpg$/, '-compressed.jpg');
      fileUris.add(uri);
      return Promise.resolve({
        uri,
        createFormData: fieldName => {
          const formData = new FormData();
          formData.append(fieldName, uri);
          return formData;
        },
      });
    },
    deletePhotoFiles: () => {
      fileUris.clear();
      return Promise.resolve();
    },
    listFileUris: () => [...fileUris],
    setCompressionError: error => {
      compressionError = error;
    },
  };
}
