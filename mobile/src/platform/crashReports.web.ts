// Crashlytics has no SDK for browsers.
export { NO_REPORTS as crashReports } from './crashTypes';
