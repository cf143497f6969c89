import { foldText } from '../text';

// Keys are stored with each price, so a change here needs a migration that works them out again.
const MAKERS =
  `Acer Alcatel Amazfit Amazon Apple Asus BlackBerry Bose Canon Dell DJI Fairphone Fitbit
  Fujitsu Garmin Gigabyte Google GoPro Honor HP HTC Huawei Infinix JBL Lenovo LG Microsoft Motorola
  MSI Nikon Nintendo Nokia Nothing OnePlus Oppo Panasonic Razer Realme Samsung Sharp Sony TCL Tecno
  Toshiba Valve Vivo Xiaomi ZTE`.split(/\s+/);

// Vivo makes neither the Vivobook nor the Vivoactive.
const LEADING_BRAND = new RegExp(`^(?!vivo[a-z]{3})(?:${MAKERS.join('|').toLowerCase()})(?=.)`);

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

/** A brand's key, as its maker writes it. */
export const brandName = (key: string): string | undefined =>
  MAKERS.find((maker) => maker.toLowerCase() === key);

/** A brand may be left out, but a OnePlus 12 is not a Xiaomi 12. */
export const brandsAgree = (a: string, b: string): boolean => a === b || a === '' || b === '';
