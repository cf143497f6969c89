import { authRoutes } from './features/account/auth/routes';
import { sessionRoutes } from './features/account/auth/session-routes';
import { deletionRoutes } from './features/account/deletion/routes';
import { exportRoutes } from './features/account/export/routes';
import { emailRoutes } from './features/account/email/routes';
import { profileRoutes } from './features/account/routes';
import { printRoutes } from './features/bench/print/routes';
import { benchRoutes } from './features/bench/routes';
import { claimRoutes } from './features/bench/walk-ins/claim-routes';
import { walkInRoutes } from './features/bench/walk-ins/routes';
import { trackingRoutes } from './features/bench/walk-ins/tracking-routes';
import { bookingRoutes } from './features/booking/routes';
import { baseMapRoutes } from './features/discovery/base-map/routes';
import { placeRoutes } from './features/discovery/places/routes';
import { previewRoutes } from './features/discovery/previews/routes';
import { sitemapRoutes } from './features/discovery/previews/sitemap-routes';
import { reviewRoutes } from './features/discovery/reviews/routes';
import { discoveryRoutes } from './features/discovery/routes';
import { addedRepairRoutes } from './features/records/added-repairs/routes';
import { deviceRoutes } from './features/records/devices/routes';
import { historyPageRoutes } from './features/records/history/page-routes';
import { historyRoutes } from './features/records/history/routes';
import { pdfRoutes } from './features/records/pdf/routes';
import { recordRoutes } from './features/records/routes';
import { billRoutes } from './features/repairs/bill/routes';
import { messageRoutes } from './features/repairs/messages/routes';
import { photoRoutes } from './features/repairs/photos/routes';
import { repairRoutes } from './features/repairs/routes';
import { shopPhotoRoutes } from './features/shop/photos/routes';
import { priceRoutes } from './features/shop/prices/routes';
import { reportRoutes } from './features/shop/reports/routes';
import { shopRoutes } from './features/shop/routes';
import { appLinkRoutes } from './features/system/app-links-routes';
import { fontRoutes } from './features/system/font-routes';
import { serviceRoutes } from './features/system/routes';
import { zoneRoutes } from './features/system/zone-routes';
import { inviteRoutes } from './features/team/invite-routes';
import { teamRoutes } from './features/team/routes';
import { feedRoutes } from './features/updates/feed/routes';
import { readMarkRoutes } from './features/updates/read-marks/routes';
import { unsubscribeRoutes } from './features/updates/unsubscribe/routes';
import type { Routes } from './http/types';

export const ROUTES: Routes[] = [
  authRoutes,
  sessionRoutes,
  profileRoutes,
  emailRoutes,
  deletionRoutes,
  exportRoutes,
  placeRoutes,
  baseMapRoutes,
  shopRoutes,
  shopPhotoRoutes,
  priceRoutes,
  reportRoutes,
  teamRoutes,
  inviteRoutes,
  discoveryRoutes,
  reviewRoutes,
  previewRoutes,
  sitemapRoutes,
  deviceRoutes,
  addedRepairRoutes,
  historyRoutes,
  historyPageRoutes,
  bookingRoutes,
  repairRoutes,
  benchRoutes,
  walkInRoutes,
  claimRoutes,
  trackingRoutes,
  billRoutes,
  feedRoutes,
  readMarkRoutes,
  unsubscribeRoutes,
  messageRoutes,
  photoRoutes,
  recordRoutes,
  pdfRoutes,
  printRoutes,
  serviceRoutes,
  zoneRoutes,
  appLinkRoutes,
  fontRoutes,
];
