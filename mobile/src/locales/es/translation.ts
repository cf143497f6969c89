import { shared } from '@mendlane/domain/locales/es/shared';
import * as app from './app';
import regions from './regions.json';

export default { ...shared, ...app, regions };
