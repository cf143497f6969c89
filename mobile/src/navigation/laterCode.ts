import { UpdateWatcher } from '@/components/updates/UpdateWatcher';
import { en } from '@/locales/en';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { BookDeviceScreen } from '@/screens/booking/BookDeviceScreen';
import { BookIssueScreen } from '@/screens/booking/BookIssueScreen';
import { BookReviewScreen } from '@/screens/booking/BookReviewScreen';
import { CustomerNavigator } from './CustomerNavigator';
import { CannotBookNavigator, DepartedNavigator, NewcomerNavigator } from './SetupNavigators';

/** What visitors and customers need beyond looking at shops and signing in. */
export const laterCode = () => ({
  screens: {
    BookDevice: BookDeviceScreen,
    BookIssue: BookIssueScreen,
    BookReview: BookReviewScreen,
    Welcome: WelcomeScreen,
    Privacy: PrivacyScreen,
    DeleteData: DeleteDataScreen,
    Credits: CreditsScreen,
  },
  navigators: {
    departed: DepartedNavigator,
    newcomer: NewcomerNavigator,
    cannotBook: CannotBookNavigator,
    customer: CustomerNavigator,
  },
  UpdateWatcher,
  en,
});
