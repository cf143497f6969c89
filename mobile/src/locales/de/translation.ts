import { shared } from '@mendlane/domain/locales/de/shared';
import * as app from './app';

export default { ...shared, ...app };
