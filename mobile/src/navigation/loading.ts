import { Platform } from 'react-native';
import type { LazyPart } from '@/lib/lazyPart';
import type { Database } from '@/offline/database';
import { readSavedSession } from '@/offline/session';
import { hasAppShell, keepAppShell } from '@/platform/appShell';
import { isBorrowed } from '@/platform/borrowedTab';
import { networkLull } from '@/platform/networkLull';
import { vault } from '@/platform/vault';
import { audienceOf, type Audience } from './audience';
import type { PartCode } from './partCode';
import { laterPart, staffPart } from './parts';

export const partFor = (audience: Audience): LazyPart<PartCode> =>
  audience === 'staff' || audience === 'newBusiness' ? staffPart : laterPart;

/** Before anything is drawn: an account waits for its part, and kept files take nothing from the line. */
export async function loadAhead(): Promise<void> {
  if (Platform.OS !== 'web') return;
  const saved = await readSavedSession(vault);
  if (saved || hasAppShell()) await partFor(audienceOf(saved?.user ?? null)).load();
}

/** What a browser fetches once it shows a screen. Each has the line to itself, the most urgent first. */
export async function loadTheRest(audience: Audience, database: Database): Promise<void> {
  await networkLull();
  await partFor(audience).load();
  if (!isBorrowed()) await database.warmUp();
  keepAppShell();
}
