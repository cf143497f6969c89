import * as z from 'zod';
import { problem } from '../problem';
import type { DeviceKind } from '../records/device-kinds';

/** The one list that search, prices, bookings and records share. */
export const SERVICES = [
  'screen',
  'battery',
  'charging',
  'power',
  'liquid',
  'camera',
  'sound',
  'keyboard',
  'heat',
  'slow',
  'picture',
  'controller',
  'games',
  'buttons',
  'data_recovery',
  'diagnosis',
  'other',
] as const;
export type Service = (typeof SERVICES)[number];
export const serviceField = z.enum(SERVICES, problem('service_needed'));

const PORTABLE = [
  'screen',
  'battery',
  'charging',
  'power',
  'keyboard',
  'liquid',
  'heat',
  'slow',
] as const;

/** What each kind of device most often needs, to be offered first. Any service goes with any kind. */
export const USUAL_SERVICES = {
  smartphone: ['screen', 'battery', 'charging', 'power', 'liquid', 'camera', 'sound'],
  tablet: ['screen', 'battery', 'charging', 'power', 'liquid', 'buttons'],
  laptop: PORTABLE,
  macbook: PORTABLE,
  desktop: ['power', 'picture', 'slow', 'heat', 'sound'],
  smartwatch: ['screen', 'battery', 'charging', 'liquid', 'buttons'],
  console: ['picture', 'power', 'heat', 'controller', 'games'],
  other: ['power', 'charging', 'liquid', 'sound', 'buttons'],
} as const satisfies Record<DeviceKind, readonly Service[]>;
