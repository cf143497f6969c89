import { shared } from '@mendlane/domain/locales/pt-BR/shared';
import * as app from './app';

export default { ...shared, ...app };
