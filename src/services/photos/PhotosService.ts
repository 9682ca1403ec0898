export const MAX_PHOTO_BYTES = 1_000_000;

export interface CompressedPhoto {
  /** For an `Image` source. */
  uri: string;
  /** Returns a multipart body that holds the JPEG as the part `fieldName`. */
  createFormData: (fieldName: string) => FormData;
}

export interface PhotosService {
  /** Encodes the image at `uri` as a JPEG smaller than `MAX_PHOTO_BYTES`, or rejects. */
  compressPhoto: (uri: string) => Promise<CompressedPhoto>;
  /** Deletes every captured and compressed photo on the phone, a draft included. Never rejects. */
  deletePhotoFiles: () => Promise<void>;
}
