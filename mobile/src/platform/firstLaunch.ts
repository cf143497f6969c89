import { Directory, Paths } from 'expo-file-system';

/** True until the database has been opened once. Unlike the iOS keychain, it goes with the app. */
export const isFirstLaunch = (): boolean => !new Directory(Paths.document, 'SQLite').exists;
