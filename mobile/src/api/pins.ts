import { pinSchema, type PinQuery } from '@mendlane/domain';
import * as z from 'zod';
import { request } from './client';

const pinsSchema = z.object({ items: z.array(pinSchema) });

export const fetchPins = async (params: PinQuery, signal: AbortSignal) =>
  (await request(pinsSchema, { url: '/shops/map', params, signal })).items;
