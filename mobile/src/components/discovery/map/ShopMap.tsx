import type { ShopMapProps } from '@/lib/discovery/mapProps';
import { MapGround } from './MapGround';
import { PhoneMap } from './PhoneMap';
import { canShowMap } from './canShowMap';

export function ShopMap(props: ShopMapProps) {
  if (!canShowMap) return null;
  return <MapGround label={props.label}>{(size) => <PhoneMap {...props} size={size} />}</MapGround>;
}
