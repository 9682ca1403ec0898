import { Images } from 'react-native-nitro-image';
import NativePhotoFiles from '../specs/NativePhotoFiles';
import type { PhotosService } from './PhotosService';
import { saveCompressedJpeg } from './saveCompressedJpeg';

export function createNativePhotosService(): PhotosService {
  return {
    compressPhoto: async sourceUri => {
      const uri = await saveCompressedJpeg(await Images.loadFromFileAsync(sourceUri));
      return {
        uri,
        createFormData: fieldName => {
          const formData = new FormData();
          formData.append(fieldName, { uri, name: 'photo.jpg', type: 'image/jpeg' });
          return formData;
        },
      };
    },
    deletePhotoFiles: () => NativePhotoFiles.deleteTemporaryJpegs(),
  };
}
