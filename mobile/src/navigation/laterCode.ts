import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteDataScreen } from '@/screens/account/DeleteDataScreen';
import { PrivacyScreen } from '@/screens/account/PrivacyScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { BookDeviceScreen } from '@/screens/booking/BookDeviceScreen';
import { BookIssueScreen } from '@/screens/booking/BookIssueScreen';
import { BookReviewScreen } from '@/screens/booking/BookReviewScreen';
import { CustomerNavigator } from './CustomerNavigator';
import {
  CannotBookNavigator,
  DepartedNavigator,
  NewBusinessNavigator,
  NewcomerNavigator,
} from './SetupNavigators';
import { StaffNavigator } from './StaffNavigator';

/**
 * All that a visitor needs neither to look at shops nor to sign in. It is one part, because Expo
 * loads whatever two parts share with the first screen.
 */
export const laterCode = {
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
    newBusiness: NewBusinessNavigator,
    cannotBook: CannotBookNavigator,
    customer: CustomerNavigator,
    staff: StaffNavigator,
  },
};
