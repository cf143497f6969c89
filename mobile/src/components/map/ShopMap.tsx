import { canShowMap } from './canShowMap';
import { MapGround } from './MapGround';
import { PhoneMap } from './PhoneMap';
import type { ShopMapProps } from './props';

export function ShopMap(props: ShopMapProps) {
  if (!canShowMap) return null;
  return <MapGround label={props.label}>{(size) => <PhoneMap {...props} size={size} />}</MapGround>;
}
