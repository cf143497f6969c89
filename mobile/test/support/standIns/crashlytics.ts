import type * as Sdk from '@react-native-firebase/crashlytics';

/** All that would leave the phone. */
export const firebase = {
  userId: '',
  broken: false,
  reports: [] as { userId: string; message: string; stack?: string; fatal: boolean }[],
};

const send = ({ message, stack }: Error, fatal: boolean) =>
  void firebase.reports.push({ userId: firebase.userId, message, stack, fatal });

let service: Sdk.Crashlytics | undefined;

/** Like the SDK, the first call installs a handler that sends uncaught errors as they are. */
export const getCrashlytics: typeof Sdk.getCrashlytics = () => {
  if (firebase.broken) throw new Error("No Firebase App '[DEFAULT]' has been created");
  if (!service) ErrorUtils.setGlobalHandler((error) => send(error, true));
  return (service ??= { isCrashlyticsCollectionEnabled: true } as Sdk.Crashlytics);
};

export const recordError: typeof Sdk.recordError = (_, error) => send(error, false);

export const setUserId: typeof Sdk.setUserId = async (_, userId) => {
  if (typeof userId !== 'string') throw new Error('The supplied userId must be a string value.');
  firebase.userId = userId;
  return null;
};
