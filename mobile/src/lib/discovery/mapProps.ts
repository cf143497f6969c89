import type { Bounds, FoundShop, Pin, Point } from '@mendlane/domain';
import type { Size } from '@/lib/size';
import type { Frame } from './mapCamera';
import type { Area } from './pinArea';

export type MapInsets = Record<'top' | 'right' | 'bottom' | 'left', number>;

export interface MapViewChange {
  bounds: Bounds;
  /** The world is 256 × 2^zoom points wide. */
  zoom: number;
  centre: Point;
  byUser: boolean;
}

export interface ShopMapProps {
  /** What to show. A new object moves the map there. */
  frame: Frame;
  pins: Pin[];
  /** Drawn as a blue dot inside distance rings. */
  origin?: Point | null;
  /** Drawn as a shaded circle: where a shop may be, or how far a search reaches. */
  area?: Area;
  /** Its pin or cluster is drawn dark and on top. If it has neither, it gets a pin. */
  selectedShop?: FoundShop | null;
  interactive?: boolean;
  /** The edges that the screen covers with controls of its own. */
  insets?: Partial<MapInsets>;
  label: string;
  onPressPin?: (pin: Pin) => void;
  /** Called for the first view, and whenever the map comes to rest. */
  onViewChange?: (view: MapViewChange) => void;
}

export const allInsets = ({
  top = 0,
  right = 0,
  bottom = 0,
  left = 0,
}: Partial<MapInsets> = {}): MapInsets => ({ top, right, bottom, left });

export const uncovered = (
  { width, height }: Size,
  { top, right, bottom, left }: MapInsets,
): Size => ({
  width: Math.max(1, width - left - right),
  height: Math.max(1, height - top - bottom),
});
