import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SetupSection, ShopSection } from '@/lib/shop/shopForm';

export type CustomerTabRoutes = { Shops: undefined; Repairs: undefined; History: undefined };
export type StaffTabRoutes = { Queue: undefined; InProgress: undefined; OwnShop: undefined };
export type TabName = keyof (CustomerTabRoutes & StaffTabRoutes);

export interface BarProps {
  /** The tab that is showing, if any. */
  current?: string;
  onSelect: (tab: TabName) => void;
}

type BookingParams = { shopId: string; from?: 'record' | 'unsent' };

/** Each audience's navigator holds some of these. */
export type Routes = {
  Welcome: undefined;
  Email: undefined;
  Code: undefined;
  Role: { inviteId?: string } | undefined;
  Profile: undefined;
  Sessions: undefined;
  Privacy: undefined;
  Credits: undefined;
  DeleteData: undefined;
  Farewell: undefined;

  Repair: { repairId: string };
  Tag: { reference: string };
  Claim: { token: string };
  Updates: undefined;
  Invite: { inviteId: string };

  CustomerHome: NavigatorScreenParams<CustomerTabRoutes> | undefined;
  ShopsMap: undefined;
  ShopPrices: { shopId: string; kind?: string };
  ShopReviews: { shopId: string };
  WriteReview: { repairId: string; stars?: number };
  ShopDetail: { shopId: string };
  BookDevice: BookingParams;
  BookIssue: BookingParams;
  BookReview: BookingParams;
  CannotBook: undefined;
  Devices: undefined;
  Device: { deviceId: string };
  ShareHistory: { deviceId: string };

  StaffHome: NavigatorScreenParams<StaffTabRoutes> | undefined;
  ShopSetup: { section: SetupSection; inviteId?: string };
  ShopEdit: { section: ShopSection };
  NewRepair: undefined;
  WalkIn: { repairId: string };
  ShopPreview: undefined;
  PriceList: undefined;
  Scan: undefined;
  Stranded: undefined;
  ReceivedReviews: undefined;
  Reports: undefined;
  Records: undefined;
  Team: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // oxlint-disable-next-line typescript/no-namespace -- how the library types useNavigation
  namespace ReactNavigation {
    // oxlint-disable-next-line typescript/no-empty-object-type
    interface RootParamList extends Routes {}
  }
}
