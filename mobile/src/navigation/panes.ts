import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import type { Routes, TabName } from './routes';

export type ListName = TabName | keyof Routes;

/** A run of the stack that is drawn in one place. */
export interface Pane {
  /** An item lies beside the list before it. A page has the window to itself. */
  kind: 'list' | 'item' | 'page';
  routes: [Route<string>, ...Route<string>[]];
}

const FIRST_TABS: Partial<Record<string, TabName>> = { CustomerHome: 'Shops', StaffHome: 'Queue' };

/** The lists that are no tab, and the tab that each comes under, if any. */
const PUSHED_LISTS: Record<string, TabName | undefined> = {
  Records: 'OwnShop',
  Stranded: 'OwnShop',
  Devices: 'History',
  Updates: undefined,
  Profile: undefined,
} satisfies Partial<Record<keyof Routes, TabName>>;

const PAGES: string[] = [
  'Welcome',
  'Email',
  'Code',
  'Claim',
  'ShopsMap',
  'BookDevice',
  'BookIssue',
  'BookReview',
  'NewRepair',
] satisfies (keyof Routes)[];

/** Pages too, unless they are opened from Profile. */
const PROFILE_PAGES: string[] = [
  'Privacy',
  'DeleteData',
  'Credits',
  'Invite',
] satisfies (keyof Routes)[];

/** The lists that an item may lie beside, its own first. A repair's depend on its status. */
export const LISTS_OF: Partial<Record<string, ListName[]>> = {
  ShopDetail: ['Shops'],
  WriteReview: ['History', 'Repairs'],
  Device: ['Devices'],
  ShareHistory: ['Devices'],
  Sessions: ['Profile'],
  Scan: ['InProgress'],
  WalkIn: ['InProgress'],
  ShopEdit: ['OwnShop'],
  ShopPreview: ['OwnShop'],
  PriceList: ['OwnShop'],
  Reports: ['OwnShop'],
  ReceivedReviews: ['OwnShop'],
  Team: ['OwnShop'],
} satisfies Partial<Record<keyof Routes, ListName[]>>;

export const isHome = (name: string): boolean => name in FIRST_TABS;

export const isPushedList = (name: string): boolean => name in PUSHED_LISTS;

/** The list that a route shows: at home, that of its tab. */
export const listOf = (route: Route<string>): string =>
  getFocusedRouteNameFromRoute(route) ?? FIRST_TABS[route.name] ?? route.name;

export const tabOver = (list: string): string | undefined =>
  isPushedList(list) ? PUSHED_LISTS[list] : list;

function kindOf(name: string, panes: Pane[]): Pane['kind'] {
  if (isHome(name) || isPushedList(name)) return 'list';
  const opener = panes.findLast(({ kind }) => kind !== 'item');
  if (opener?.kind !== 'list' || PAGES.includes(name)) return 'page';
  return PROFILE_PAGES.includes(name) && opener.routes[0].name !== 'Profile' ? 'page' : 'item';
}

/** The width plays no part, so no screen changes pane, and loses what it holds, in a resize. */
export function panesOf(routes: Route<string>[]): Pane[] {
  const panes: Pane[] = [];
  for (const route of routes) {
    const kind = kindOf(route.name, panes);
    const last = panes.at(-1);
    if (kind !== 'list' && kind === last?.kind) last.routes.push(route);
    else panes.push({ kind, routes: [route] });
  }
  return panes;
}
