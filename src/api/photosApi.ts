import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';
import type { CompressedPhoto } from '../services/photos/PhotosService';
import type { Photo } from './types';

/** Allows for 1 MB at about 70 kbit/s. */
const TRANSFER_TIMEOUT_MS = 120_000;

interface PhotoUpload {
  photo: CompressedPhoto;
  ageMs: number;
  /** Receives values from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Returns the photo that goes with the next alert. */
export async function getPhoto(client: AxiosInstance): Promise<Photo | null> {
  const { data } = await client.get<Photo[]>('/photos');
  return data[0] ?? null;
}

export async function uploadPhoto(
  client: AxiosInstance,
  { photo, ageMs, onProgress }: PhotoUpload,
): Promise<Photo> {
  const formData = photo.createFormData('photo');
  formData.append('ageMs', String(ageMs));
  const { data } = await client.post<Photo>('/photos', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRANSFER_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return data;
}

/** Returns the JPEG at `path` as a data URI. */
export async function downloadPhoto(client: AxiosInstance, path: string): Promise<string> {
  const { data } = await client.get<ArrayBuffer>(path, {
    responseType: 'arraybuffer',
    timeout: TRANSFER_TIMEOUT_MS,
  });
  return `data:image/jpeg;base64,${fromByteArray(new Uint8Array(data))}`;
}

export async function deletePhoto(client: AxiosInstance, id: string): Promise<void> {
  await client.delete(`/photos/${id}`);
}
