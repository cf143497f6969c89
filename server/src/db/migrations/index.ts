import { accounts } from './0001-accounts';
import { shops } from './0002-shops';
import { repairs } from './0003-repairs';
import { places } from './0004-places';
import { freeze } from './0005-freeze';
import { recordIndex } from './0006-record-index';
import { photos } from './0007-photos';
import { notices } from './0008-notices';
import { staffNotes } from './0009-staff-notes';
import { approval } from './0010-approval';
import { invites } from './0011-invites';
import { deletion } from './0012-deletion';
import { consoleViews } from './0013-console-views';
import { plainNames } from './0014-plain-names';
import { bookableDays } from './0015-bookable-days';
import { endingCauses } from './0016-ending-causes';
import { jobs } from './0017-jobs';
import { largeAmounts } from './0018-large-amounts';
import { photoBytes } from './0019-photo-bytes';
import { mailDelivery } from './0020-mail-delivery';
import { questions } from './0021-questions';
import { erasure } from './0022-erasure';
import { signIn } from './0023-sign-in';
import { pinPrecision } from './0024-pin-precision';
import { placeReader } from './0025-places';
import { eventKinds } from './0026-event-kinds';
import { prices } from './0027-prices';
import { reviews } from './0028-reviews';
import { shopPage } from './0029-shop-page';
import { needs } from './0030-needs';
import { bills } from './0031-bills';
import { deviceHistory } from './0032-device-history';
import { bench } from './0033-bench';
import { walkIns } from './0034-walk-ins';
import { recordSearch } from './0035-record-search';
import { reports } from './0036-reports';
import { emailChange } from './0037-email-change';
import { languages } from './0038-languages';
import { capacity } from './0039-capacity';
import { bookedRepairs } from './0040-booked-repairs';
import { keptTerms } from './0041-kept-terms';
import { lighterWrites } from './0042-lighter-writes';
import { lighterFeeds } from './0043-lighter-feeds';
import { removedReviews } from './0044-removed-reviews';

/** Run in the order of their names. Listed here, not read from disk, so that they are bundled. */
export const MIGRATIONS: Record<string, string> = {
  '0001-accounts': accounts,
  '0002-shops': shops,
  '0003-repairs': repairs,
  '0004-places': places,
  '0005-freeze': freeze,
  '0006-record-index': recordIndex,
  '0007-photos': photos,
  '0008-notices': notices,
  '0009-staff-notes': staffNotes,
  '0010-approval': approval,
  '0011-invites': invites,
  '0012-deletion': deletion,
  '0013-console-views': consoleViews,
  '0014-plain-names': plainNames,
  '0015-bookable-days': bookableDays,
  '0016-ending-causes': endingCauses,
  '0017-jobs': jobs,
  '0018-large-amounts': largeAmounts,
  '0019-photo-bytes': photoBytes,
  '0020-mail-delivery': mailDelivery,
  '0021-questions': questions,
  '0022-erasure': erasure,
  '0023-sign-in': signIn,
  '0024-pin-precision': pinPrecision,
  '0025-places': placeReader,
  '0026-event-kinds': eventKinds,
  '0027-prices': prices,
  '0028-reviews': reviews,
  '0029-shop-page': shopPage,
  '0030-needs': needs,
  '0031-bills': bills,
  '0032-device-history': deviceHistory,
  '0033-bench': bench,
  '0034-walk-ins': walkIns,
  '0035-record-search': recordSearch,
  '0036-reports': reports,
  '0037-email-change': emailChange,
  '0038-languages': languages,
  '0039-capacity': capacity,
  '0040-booked-repairs': bookedRepairs,
  '0041-kept-terms': keptTerms,
  '0042-lighter-writes': lighterWrites,
  '0043-lighter-feeds': lighterFeeds,
  '0044-removed-reviews': removedReviews,
};
