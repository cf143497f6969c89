import { shared } from '@mendlane/domain/locales/pt-BR/shared';
import * as app from './app';
import regions from './regions.json';

export default { ...shared, ...app, regions };
