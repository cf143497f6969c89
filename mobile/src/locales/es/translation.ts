import { shared } from '@mendlane/domain/locales/es/shared';
import * as app from './app';

export default { ...shared, ...app };
