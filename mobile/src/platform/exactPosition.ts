import type { Point } from '@mendlane/domain';
import * as Location from 'expo-location';
import { askForLocation, UNCACHED } from './location';
import { withTimeout } from './withTimeout';

const PATIENCE_MS = 20_000;
const ROUGHEST_METRES = 100;

type Obstacle = 'denied' | 'off' | 'rough' | 'timedOut';

async function readFix(): Promise<Point | Obstacle> {
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { coords } = await Location.getCurrentPositionAsync({
    ...UNCACHED,
    accuracy: Location.Accuracy.High,
  });
  if ((coords.accuracy ?? 0) > ROUGHEST_METRES) return 'rough';
  return { lat: coords.latitude, lng: coords.longitude };
}

/** Fresh and unrounded, unlike a customer's position: it marks a shop's door, which is public. */
export async function readExactPosition(): Promise<Point | Obstacle> {
  if ((await askForLocation()) !== 'granted') return 'denied';
  return withTimeout(PATIENCE_MS, readFix()).catch((): Obstacle => 'timedOut');
}
