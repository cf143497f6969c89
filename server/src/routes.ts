import { aboutRoutes } from './features/about/routes';
import { appLinkRoutes } from './features/app-links/routes';
import { authRoutes } from './features/auth/routes';
import { sessionRoutes } from './features/auth/session-routes';
import { baseMapRoutes } from './features/base-map/routes';
import { deletionRoutes } from './features/deletion/routes';
import { deviceRoutes } from './features/devices/routes';
import { discoveryRoutes } from './features/discovery/routes';
import { exportRoutes } from './features/export/routes';
import { feedRoutes } from './features/feed/routes';
import { geocodingRoutes } from './features/geocoding/routes';
import { healthRoutes } from './features/health/routes';
import { messageRoutes } from './features/messages/routes';
import { ownShopRoutes } from './features/own-shop/routes';
import { paperRoutes } from './features/papers/routes';
import { photoRoutes } from './features/photos/routes';
import { placeRoutes } from './features/places/routes';
import { profileRoutes } from './features/profile/routes';
import { readMarkRoutes } from './features/read-marks/routes';
import { recordRoutes } from './features/records/routes';
import { planRoutes } from './features/repairs/plan-routes';
import { repairRoutes } from './features/repairs/routes';
import { shopRoutes } from './features/shops/routes';
import { staffNoteRoutes } from './features/staff-notes/routes';
import { inviteRoutes, receivedInviteRoutes } from './features/team/invite-routes';
import { teamRoutes } from './features/team/routes';
import type { App } from './http/types';
import type { Services } from './services';

export const ROUTES: ((app: App, services: Services) => void)[] = [
  authRoutes,
  sessionRoutes,
  profileRoutes,
  deletionRoutes,
  exportRoutes,
  placeRoutes,
  baseMapRoutes,
  geocodingRoutes,
  shopRoutes,
  ownShopRoutes,
  teamRoutes,
  inviteRoutes,
  receivedInviteRoutes,
  discoveryRoutes,
  deviceRoutes,
  repairRoutes,
  planRoutes,
  staffNoteRoutes,
  feedRoutes,
  readMarkRoutes,
  messageRoutes,
  photoRoutes,
  recordRoutes,
  paperRoutes,
  healthRoutes,
  aboutRoutes,
  appLinkRoutes,
];
