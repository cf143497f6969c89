import * as z from 'zod';
import { optionalText } from '../api/fields';
import { LIMITS } from '../limits';
import { problem } from '../problem';
import { withoutHidden } from '../text';

export const shopPhotoPathOf = (id: string): string => `/shop-photos/${id}`;

/** An upload's path, or that of a picture which the shop already has. */
const pictureField = z
  .string()
  .regex(
    /^\/(shop-)?photos\/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/,
    problem('photo_path_format'),
  );

// No "@" in the host, with which a link can seem to lead to one site and open another.
const WEBSITE =
  /^https?:\/\/([\p{L}\p{M}\d-]+\.)+\p{L}[\p{L}\p{M}\d-]+(:\d{1,5})?([/?#][^\s<>"]*)?$/u;

const withScheme = (typed: string) =>
  withoutHidden(typed).replace(/^(https?:\/\/)?/i, (scheme) => scheme.toLowerCase() || 'https://');

/** As an owner sets them. */
export const typedPageFields = {
  about: optionalText({ max: LIMITS.aboutChars, multiline: true }),
  website: optionalText({ max: LIMITS.websiteChars })
    .overwrite((typed) => typed && withScheme(typed))
    .refine(
      (url) => !url || (url.length <= LIMITS.websiteChars && WEBSITE.test(url)),
      problem('website_format'),
    ),
  logoPath: pictureField.nullish(),
  photoPaths: z
    .array(pictureField)
    .max(LIMITS.shopPhotos, problem('shop_photo_limit', { count: LIMITS.shopPhotos }))
    .optional(),
};
