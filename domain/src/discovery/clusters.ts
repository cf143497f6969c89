import type { Point } from './distance';
import { across, isInView, viewOf, type View } from './map-view';
import { fromWorld, toWorld, type WorldPoint } from './mercator';
import type { PinQuery } from './queries';
import type { Bounds, Pin } from './search';

// Cells beyond the view are counted too, so that a cluster is the same from whichever side it is seen.
const MARGIN_CELLS = 6;

interface Spot extends Point {
  id: string;
}

/** Shops with their positions in columns, which a scan reads several times faster than objects. */
export interface Mapped<Shop> extends Record<keyof (Point & WorldPoint), Float64Array> {
  shops: Shop[];
}

export function mapShops<Shop extends Spot>(shops: Shop[]): Mapped<Shop> {
  const points = shops.map(toWorld);
  return {
    shops,
    lat: new Float64Array(shops.map(({ lat }) => lat)),
    lng: new Float64Array(shops.map(({ lng }) => lng)),
    x: new Float64Array(points.map(({ x }) => x)),
    y: new Float64Array(points.map(({ y }) => y)),
  };
}

interface Cluster extends WorldPoint, Bounds {
  count: number;
  /** One of its shops. */
  shopId: string;
  /** Whether any of its shops is. */
  inView: boolean;
}

/** A cluster for each grid cell that has shops, at their mean position. */
function clusterByCell(mapped: Mapped<Spot>, view: View, matches: (at: number) => boolean) {
  const { shops, x: xs, y: ys, lat: lats, lng: lngs } = mapped;
  const { columns } = view;
  const margin = MARGIN_CELLS / columns;
  const cells = new Map<number, Cluster>();
  // Shops that are listed side by side mostly share a cell.
  let lastKey = NaN;
  let cell: Cluster | undefined;
  for (let at = 0; at < shops.length; at++) {
    const x = xs[at] ?? 0;
    const y = ys[at] ?? 0;
    if (!isInView(view, x, y, margin) || !matches(at)) continue;
    const lat = lats[at] ?? 0;
    const lng = lngs[at] ?? 0;
    const key = Math.floor(y * columns) * (columns + 1) + Math.floor(x * columns);
    if (key !== lastKey) cell = cells.get(key);
    lastKey = key;
    if (!cell) {
      cell = {
        x: 0,
        y: 0,
        west: lng,
        south: lat,
        east: lng,
        north: lat,
        count: 0,
        shopId: shops[at]?.id ?? '',
        inView: false,
      };
      cells.set(key, cell);
    }
    cell.count += 1;
    cell.x += x;
    cell.y += y;
    if (lng < cell.west) cell.west = lng;
    if (lng > cell.east) cell.east = lng;
    if (lat < cell.south) cell.south = lat;
    if (lat > cell.north) cell.north = lat;
    cell.inView ||= isInView(view, x, y);
  }
  return [...cells.values()].map((sum) => ({ ...sum, x: sum.x / sum.count, y: sum.y / sum.count }));
}

/** The larger cluster stays where it is, so that it comes no closer to any other. */
function absorb(cluster: Cluster, other: Cluster): void {
  // Longitudes are compared as offsets from the cluster, which also holds across 180°.
  const offset = (lng: number) => (lng - cluster.x * 360 + 720) % 360;
  if (offset(other.west) < offset(cluster.west)) cluster.west = other.west;
  if (offset(other.east) > offset(cluster.east)) cluster.east = other.east;
  cluster.south = Math.min(cluster.south, other.south);
  cluster.north = Math.max(cluster.north, other.north);
  cluster.count += other.count;
  cluster.inView ||= other.inView;
}

function toPin(cluster: Cluster) {
  const { west, south, east, north, count, shopId } = cluster;
  const position =
    west === east && south === north ? { lat: south, lng: west } : fromWorld(cluster);
  return { shopId, pin: { ...position, count, bounds: { west, south, east, north } } };
}

/** Pins that hold each matching shop in view once and do not touch, each with one of its shops. */
export function clusterShops(
  mapped: Mapped<Spot>,
  area: PinQuery,
  matches: (at: number) => boolean = () => true,
): { pin: Pin; shopId: string }[] {
  const view = viewOf(area);
  const cells = clusterByCell(mapped, view, matches).sort(
    (a, b) => b.count - a.count || (a.shopId < b.shopId ? -1 : 1),
  );
  const clusters: Cluster[] = [];
  for (const cell of cells) {
    const touched = clusters.find(
      ({ x, y }) => across(x, cell.x) ** 2 + (y - cell.y) ** 2 < view.gap ** 2,
    );
    if (touched) absorb(touched, cell);
    else clusters.push(cell);
  }
  return clusters.filter(({ inView }) => inView).map(toPin);
}
