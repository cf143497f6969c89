import { setZoneRules, zoneRules, zoneRulesSchema, type ZoneRules } from '@mendlane/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand/vanilla';
import { readStored } from './readStored';

// Not among the settings, since the rules are the server's and outlast a sign-out.
const KEY = 'mendlane.zone-rules';

/** Counts the times that new rules have moved a zone which the app was already showing. */
export const zoneChanges = createStore(() => 0);

function adopt(rules: ZoneRules): void {
  if (setZoneRules(rules)) zoneChanges.setState((count) => count + 1);
}

export async function restoreZoneRules(): Promise<void> {
  const saved = readStored(await AsyncStorage.getItem(KEY).catch(() => null), zoneRulesSchema);
  if (saved) adopt(saved);
}

let fetching: Promise<void> | undefined;

/**
 * Takes the server's rules if its version is not the app's, whichever is newer: the server judges
 * every slot. After a failure, the next answer tries again.
 */
export async function followZoneRules(version: unknown, fetchRules: () => Promise<unknown>) {
  if (typeof version !== 'string' || version === zoneRules().version) return;
  await (fetching ??= fetchRules()
    .then((answer) => {
      adopt(zoneRulesSchema.parse(answer));
      return AsyncStorage.setItem(KEY, JSON.stringify(answer));
    })
    .catch(() => undefined)
    .finally(() => (fetching = undefined)));
}
