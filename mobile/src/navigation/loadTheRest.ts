import type { Database } from '@/offline/database';
import { keepAppShell } from '@/platform/appShell';
import { isBorrowed } from '@/platform/borrowedTab';
import { networkLull } from '@/platform/networkLull';
import { laterPart } from './laterPart';

/** What a browser fetches once it shows a screen. Each has the line to itself, the most urgent first. */
export async function loadTheRest(database: Database): Promise<void> {
  await networkLull();
  await laterPart.load();
  if (!isBorrowed()) await database.warmUp();
  keepAppShell();
}
