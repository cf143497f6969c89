import * as z from 'zod';
import { expectedField } from '../api/expected';
import { deviceKindField, idField, requiredLine, serialField } from '../api/fields';
import { LIMITS } from '../limits';

export const deviceSchema = z.object({
  id: idField,
  kind: deviceKindField,
  brand: z.string(),
  model: z.string(),
  serial: z.string().nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const typedDeviceSchema = deviceSchema.extend({
  brand: requiredLine(LIMITS.deviceFieldChars, 'brand_needed'),
  model: requiredLine(LIMITS.deviceFieldChars, 'model_needed'),
  serial: serialField,
});
export type TypedDevice = z.infer<typeof typedDeviceSchema>;

const detailsSchema = typedDeviceSchema.omit({ id: true });

export const deviceChangeSchema = detailsSchema
  .partial()
  .extend({ expected: expectedField(deviceSchema, detailsSchema.shape) });
export type DeviceChange = z.infer<typeof deviceChangeSchema>;
