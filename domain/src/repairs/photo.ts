import * as z from 'zod';
import { LIMITS } from '../limits';
import { problem } from '../problem';

export const photoPathOf = (id: string): string => `/photos/${id}`;
export const photoIdOf = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

export const photoPathField = z
  .string()
  .regex(/^\/photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, problem('photo_path_format'));

export const photoPathsField = z
  .array(photoPathField)
  .max(LIMITS.photos, problem('photo_limit', { count: LIMITS.photos }))
  .overwrite((paths) => [...new Set(paths)]);

export const uploadedPhotoSchema = z.object({ path: photoPathField });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
