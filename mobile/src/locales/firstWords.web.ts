import { shared } from '@mendlane/domain/locales/en/shared';
import * as firstScreens from './en/firstScreens';

/** The rest of English comes with the screens that say it. */
export const firstWords = { ...shared, ...firstScreens };
