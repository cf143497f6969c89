import type Ionicons from '@expo/vector-icons/Ionicons';
import type { DeviceKind, Role } from '@mendlane/domain';
import { withNeutral } from '@/lib/tolerant';

export type IconName = keyof typeof Ionicons.glyphMap;

export const KIND_ICONS = withNeutral<DeviceKind, IconName>('cube-outline', {
  smartphone: 'phone-portrait-outline',
  tablet: 'tablet-portrait-outline',
  laptop: 'laptop-outline',
  desktop: 'desktop-outline',
  smartwatch: 'watch-outline',
  console: 'game-controller-outline',
  macbook: 'laptop',
  other: 'hardware-chip-outline',
});

export const ROLE_ICONS: Record<Role, IconName> = {
  customer: 'phone-portrait-outline',
  staff: 'storefront-outline',
};
