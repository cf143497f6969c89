import type * as Sdk from '@react-native-firebase/crashlytics';
import Constants from 'expo-constants';
import { NO_REPORTS, type CrashReports } from './crashTypes';
import { scrubError } from './scrubError';

interface Engine {
  HermesInternal?: {
    enablePromiseRejectionTracker: (options: {
      allRejections: boolean;
      onUnhandled: (id: number, reason: unknown) => void;
    }) => void;
  };
}

const recorded = new Set<string | undefined>();

/** The work starts at once, and nobody hears if it fails. */
async function quietly(work: (sdk: typeof Sdk, service: Sdk.Crashlytics) => unknown) {
  try {
    // oxlint-disable-next-line typescript/no-require-imports -- Only some builds link it.
    const sdk = require('@react-native-firebase/crashlytics') as typeof Sdk;
    await work(sdk, sdk.getCrashlytics());
  } catch {
    // There is nowhere left to report this.
  }
}

const record: CrashReports['record'] = (area, thrown) =>
  void quietly((sdk, service) => {
    const error = scrubError(area, thrown);
    // Crashlytics keeps few errors from a run, and a retry loop would push the others out.
    if (!recorded.has(error.stack)) sdk.recordError(service, error);
    recorded.add(error.stack);
  });

function watchUncaught(onRejection: (reason: unknown) => void) {
  // The SDK has just installed this handler, which sends an error's message as it finds it.
  const crash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, fatal) => {
    if (fatal) crash(scrubError('uncaught', error), true);
    else record('uncaught', error);
  });
  // The SDK's own tracker watches a Promise polyfill, which Hermes does not use.
  (globalThis as Engine).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => onRejection(reason),
  });
}

const crashlytics: CrashReports = {
  start: (onRejection) => void quietly(() => watchUncaught(onRejection)),
  identify: (userId) => void quietly((sdk, service) => sdk.setUserId(service, userId ?? '')),
  record,
};

export const crashReports = Constants.expoConfig?.extra?.hasFirebase ? crashlytics : NO_REPORTS;
