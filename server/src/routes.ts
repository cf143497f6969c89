import { authRoutes } from './features/auth/routes';
import { deviceRoutes } from './features/devices/routes';
import { feedRoutes } from './features/feed/routes';
import { healthRoutes } from './features/health/routes';
import { messageRoutes } from './features/messages/routes';
import { placeRoutes } from './features/places/routes';
import { profileRoutes } from './features/profile/routes';
import { repairRoutes } from './features/repairs/routes';
import { shopRoutes } from './features/shops/routes';
import type { App } from './http/types';
import type { Services } from './services';

export const ROUTES: ((app: App, services: Services) => void)[] = [
  authRoutes,
  profileRoutes,
  placeRoutes,
  shopRoutes,
  deviceRoutes,
  repairRoutes,
  feedRoutes,
  messageRoutes,
  healthRoutes,
];
