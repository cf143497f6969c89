import { photoIdOf, uploadedPhotoSchema } from '@mendlane/domain';
import { FILE_TIMEOUT_MS, request, requestFile } from './client';

export type PhotoSize = 'full' | 'thumbnail';

interface Upload {
  path: string;
  file: Blob;
  signal?: AbortSignal;
  onProgress: (share: number) => void;
}

export const fetchPhoto = (path: string, size: PhotoSize) => requestFile(path, { size });

export function sendPhoto({ path, file, signal, onProgress }: Upload) {
  const data = new FormData();
  data.append('id', photoIdOf(path));
  data.append('photo', file);
  return request(uploadedPhotoSchema, {
    method: 'POST',
    url: '/photos',
    data,
    signal,
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
}
