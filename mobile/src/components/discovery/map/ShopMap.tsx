import type { ShopMapProps } from '@/lib/discovery/mapProps';
import { canShowMap } from '@/platform/canShowMap';
import { MapGround } from './MapGround';
import { PhoneMap } from './PhoneMap';

export function ShopMap(props: ShopMapProps) {
  if (!canShowMap) return null;
  return <MapGround label={props.label}>{(size) => <PhoneMap {...props} size={size} />}</MapGround>;
}
