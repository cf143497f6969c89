import type { Session } from '@mendlane/domain';
import { t } from 'i18next';

/** The API names a browser in one fixed form, like "Safari on macOS". */
export function sessionName({ kind, deviceName }: Session): string {
  const [browser, system] = kind === 'browser' ? (deviceName?.split(' on ') ?? []) : [];
  if (browser && system) return t('sessions.browserOn', { browser, system });
  return deviceName ?? t('sessions.unknown');
}
