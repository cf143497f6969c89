export const DEVICE_KINDS = [
  'smartphone',
  'tablet',
  'laptop',
  'desktop',
  'smartwatch',
  'console',
  'macbook',
  'other',
] as const;

export type DeviceKind = (typeof DEVICE_KINDS)[number];
