import { placeRoutes } from './features/places/routes';
import { shopRoutes } from './features/shops/routes';
import type { App } from './http/types';
import type { Services } from './services';

export const ROUTES: ((app: App, services: Services) => void)[] = [placeRoutes, shopRoutes];
