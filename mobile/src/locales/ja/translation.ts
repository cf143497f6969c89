import { shared } from '@mendlane/domain/locales/ja/shared';
import * as app from './app';

export default { ...shared, ...app };
