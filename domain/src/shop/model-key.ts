import { foldText } from '../text';

// Keys are stored with each price, so a change here needs a migration that works them out again.
const MAKERS =
  `acer alcatel amazfit amazon apple asus blackberry bose canon dell dji fairphone fitbit
  fujitsu garmin gigabyte google gopro honor hp htc huawei infinix jbl lenovo lg microsoft motorola
  msi nikon nintendo nokia nothing oneplus oppo panasonic razer realme samsung sharp sony tcl tecno
  toshiba valve xiaomi zte`.split(/\s+/);

// Vivo makes neither the Vivobook nor the Vivoactive.
const LEADING_BRAND = new RegExp(`^(?:${MAKERS.join('|')}|vivo(?![a-z]{3}))(?=.)`);

/** A plus sign is part of a name: a Galaxy S23+ is not a Galaxy S23. */
export const squashModel = (model: string): string =>
  foldText(model.replace(/[™℠]/g, ''))
    .replaceAll('+', 'plus')
    .replace(/[^\p{L}\p{M}\p{N}]/gu, '');

/** A model without its case, spaces, punctuation or leading brand. Empty for no model. */
export const modelKey = (model: string | null | undefined): string =>
  squashModel(model ?? '').replace(LEADING_BRAND, '');

/** The leading brand that `modelKey` drops, or empty. */
export const brandKey = (model: string | null | undefined): string =>
  LEADING_BRAND.exec(squashModel(model ?? ''))?.[0] ?? '';

/** A brand may be left out, but a OnePlus 12 is not a Xiaomi 12. */
export const brandsAgree = (a: string, b: string): boolean => a === b || a === '' || b === '';
