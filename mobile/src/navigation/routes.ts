import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SetupSection, ShopSection } from '@/lib/shop/shopForm';

export type PublicRoutes = { Privacy: undefined; DeleteData: undefined; Credits: undefined };

export type AccountRoutes = {
  Invite: { inviteId: string };
  Profile: undefined;
  Sessions: undefined;
};

export type SignedOutRoutes = {
  Farewell: undefined;
  Welcome: undefined;
  Email: undefined;
  Code: undefined;
};

export type CustomerTabRoutes = { Shops: undefined; Repairs: undefined; History: undefined };

type BookingParams = { shopId: string; from?: 'record' | 'unsent' };

export type CustomerRoutes = AccountRoutes & {
  CustomerHome: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  ShopsMap: undefined;
  ShopDetail: { shopId: string };
  BookDevice: BookingParams;
  BookIssue: BookingParams;
  BookReview: BookingParams;
  Devices: undefined;
  Updates: undefined;
  Device: { deviceId: string };
  Repair: { repairId: string };
};

export type StaffTabRoutes = { Queue: undefined; InProgress: undefined; OwnShop: undefined };

export type StaffRoutes = AccountRoutes & {
  StaffHome: NavigatorScreenParams<StaffTabRoutes> | undefined;
  Repair: { repairId: string };
  Records: undefined;
  Team: undefined;
  Updates: undefined;
  ShopEdit: { section: ShopSection };
  ShopPreview: undefined;
  Stranded: undefined;
};

export type SetupRoutes = AccountRoutes & {
  Role: { inviteId?: string } | undefined;
  ShopSetup: { section: SetupSection; inviteId?: string };
};

export type Routes = PublicRoutes & SignedOutRoutes & SetupRoutes & CustomerRoutes & StaffRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how the library types useNavigation
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
