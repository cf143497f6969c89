import { randomUUID } from 'node:crypto';
import { POSITION, type Scene } from '../scene';

type Call = [url: string, body?: object];

export interface RouteCase {
  /** Who may make the call, which must then succeed. With `anyone` it needs no session. */
  by: 'anyone' | 'customer' | 'staff' | 'founder' | 'joiner' | 'decliner';
  /** Left out, it is the route's own path. */
  call?: (scene: Scene) => Call;
  /** What another customer and another shop's staff get: one status, or one each. */
  others: number | [customer: number, staff: number];
}

export const at = `lat=${POSITION.lat}&lng=${POSITION.lng}`;
export const note = () => ({ id: randomUUID(), body: 'One more thing.' });
export const open =
  (path = '', body?: object) =>
  (s: Scene): Call => [`/repairs/${s.repair.id}${path}`, body];
export const closed =
  (path: string, body?: object) =>
  (s: Scene): Call => [`/repairs/${s.record.id}${path}`, body];
export const device =
  (path = '', body?: object) =>
  (s: Scene): Call => [`/devices/${s.record.device.id}${path}`, body];
export const shop =
  (body?: object) =>
  (s: Scene): Call => [`/shops/${s.shopId}`, body];
export const lookUp = (url: string): RouteCase => ({
  by: 'customer',
  call: () => [url],
  others: 200,
});
export const only = (by: RouteCase['by'], call: RouteCase['call']): RouteCase => ({
  by,
  call,
  others: 404,
});

export type RouteCases = Record<string, RouteCase>;
