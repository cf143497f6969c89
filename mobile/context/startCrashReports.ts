import { reportFailure } from '@/api/reportFailure';
import { crashReports } from '@/platform/crashReports';

// Runs on import, so that it comes before the rest of the app's modules.
crashReports.start((reason) => reportFailure('promise', reason));
