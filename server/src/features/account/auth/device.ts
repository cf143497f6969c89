import type { Session } from '@mendlane/domain';
import Bowser from 'bowser';

export type SessionDevice = Pick<Session, 'kind' | 'deviceName' | 'borrowed'>;

const USER_AGENT_CHARS = 300;

/** The app names its phone. A browser is named from its user agent, like "Safari on macOS". */
export function describeDevice(deviceName?: string, userAgent?: string): SessionDevice {
  if (deviceName) return { kind: 'app', deviceName };
  if (!userAgent) return { kind: 'browser', deviceName: null };
  const { browser, os } = Bowser.parse(userAgent.slice(0, USER_AGENT_CHARS));
  return {
    kind: 'browser',
    deviceName: browser.name && os.name ? `${browser.name} on ${os.name}` : null,
  };
}
