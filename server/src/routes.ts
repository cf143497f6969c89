import type { App } from './http/types';
import type { Services } from './services';

export const ROUTES: ((app: App, services: Services) => void)[] = [];
