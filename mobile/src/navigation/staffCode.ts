import { UpdateWatcher } from '@/components/updates/UpdateWatcher';
import { en } from '@/locales/en';
import { NewBusinessNavigator } from './NewBusinessNavigator';
import { StaffNavigator } from './StaffNavigator';

export const staffCode = () => ({
  navigators: { newBusiness: NewBusinessNavigator, staff: StaffNavigator },
  UpdateWatcher,
  en,
});
