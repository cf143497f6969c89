import { shared } from '@mendlane/domain/locales/de/shared';
import * as app from './app';
import regions from './regions.json';

export default { ...shared, ...app, regions };
