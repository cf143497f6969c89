import { MINUTE_MS, roundPosition, type Point } from '@mendlane/domain';
import * as Location from 'expo-location';
import { withTimeout } from './withTimeout';

const PATIENCE_MS = 8000;
const GOOD_ENOUGH = { maxAge: 5 * MINUTE_MS, requiredAccuracy: 500 };

/** In a browser, expo-location otherwise takes a cached position of any age. */
export const UNCACHED = { maximumAge: 0 };

type Access = 'granted' | 'unasked' | 'denied' | 'blocked';

interface Fix {
  state: 'found' | 'off' | 'timedOut';
  position: Point | null;
}

const NO_FIX: Fix = { state: 'timedOut', position: null };

function toAccess({ status, canAskAgain }: Location.LocationPermissionResponse): Access {
  if (status === Location.PermissionStatus.GRANTED) return 'granted';
  if (status === Location.PermissionStatus.UNDETERMINED) return 'unasked';
  return canAskAgain ? 'denied' : 'blocked';
}

/** Never prompts. Some browsers cannot tell without asking. */
export const readLocationAccess = (): Promise<Access> =>
  Location.getForegroundPermissionsAsync().then(toAccess, () => 'unasked');

export const askForLocation = (): Promise<Access> =>
  Location.requestForegroundPermissionsAsync().then(toAccess, () => 'denied');

async function readFix(fresh: boolean): Promise<Fix> {
  if (!(await Location.hasServicesEnabledAsync())) return { state: 'off', position: null };
  const { coords } =
    (fresh ? null : await Location.getLastKnownPositionAsync(GOOD_ENOUGH)) ??
    (await Location.getCurrentPositionAsync({
      ...UNCACHED,
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return {
    state: 'found',
    position: roundPosition({ lat: coords.latitude, lng: coords.longitude }),
  };
}

/** The exact position never leaves this module. Indoors a fix may never come, hence the limit. */
export const locate = ({ fresh = false } = {}): Promise<Fix> =>
  withTimeout(PATIENCE_MS, readFix(fresh)).catch(() => NO_FIX);
