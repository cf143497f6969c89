import { shared } from '@mendlane/domain/locales/en/shared';
import * as app from './app';

export const en = { ...shared, ...app };
