import * as z from 'zod';
import { deviceKindField } from '../api/fields';
import type { DeviceKind } from '../records/device-kinds';
import { deviceName } from '../records/device-name';
import { serviceField, type Service } from '../repairs/services';
import { brandKey, brandsAgree, modelKey } from './model-key';

export const priceSchema = z.object({
  kind: deviceKindField,
  service: serviceField,
  model: z.string().nullable().describe('Null for any model that has no price of its own'),
  fromMinor: z.int().describe('The least that it costs'),
  minutes: z.int().nullable().describe('How long it usually takes'),
});
export type Price = z.infer<typeof priceSchema>;

export interface PriceQuestion {
  kind?: DeviceKind;
  service: Service;
  /** Where it is known apart from the model, as on a booking. */
  brand?: string | null;
  model?: string | null;
}

/** The keys under which a list may have a model, and that of its brand. */
export function keysOfModel({ brand, model }: Pick<PriceQuestion, 'brand' | 'model'>) {
  if (!model || modelKey(model) === '') return null;
  const whole = brand && !brandKey(model) ? deviceName({ brand, model }) : model;
  return { keys: [modelKey(model), modelKey(whole)], maker: brandKey(whole) };
}

/** Of equals, the first in the list. */
const lowest = <Row extends Price>(rows: readonly Row[]): Row | null =>
  rows.reduce<Row | null>((low, row) => (low && low.fromMinor <= row.fromMinor ? low : row), null);

/** The model's own price, or else the one for any model. Asked with no model, the lowest. */
export function priceFor<Row extends Price>(
  prices: readonly Row[],
  { kind, service, brand, model }: PriceQuestion,
): Row | null {
  const offered = prices.filter((row) => row.service === service && (!kind || row.kind === kind));
  const asked = keysOfModel({ brand, model });
  if (!asked) return lowest(offered);
  const isTheirs = (other: string | null) =>
    asked.keys.includes(modelKey(other)) && brandsAgree(asked.maker, brandKey(other));
  return (
    lowest(offered.filter((row) => isTheirs(row.model))) ??
    lowest(offered.filter((row) => row.model === null))
  );
}
