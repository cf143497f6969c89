import type { MapPlace, Point } from '@mendlane/domain';
import { toScreen, type Camera, type Size } from './mapCamera';

const LETTER_WIDTH = 6.8;
const LINE_HEIGHT = 14;
const MARK_SIZE = 36;
const BREATHING_ROOM = 18;
const SHIFTS = [0, 14, -14, 28, -28];
/** From here in, a place covers enough of the screen for its name to stray further. */
const DISTRICT_ZOOM = 12;
const DISTRICT_SHIFTS = [...SHIFTS, 42, -42, 56, -56];
const CITY_POPULATION = 500_000;

/** Placed by its middle. */
interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PlaceLabel {
  place: MapPlace;
  isCity: boolean;
  /** How far down it steps to clear a pin. */
  shift: number;
}

const overlap = (a: Box, b: Box, gap = 0) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;

const isInView = ({ x, y, width, height }: Box, view: Size) =>
  Math.min(x, view.width - x) > width / 2 + 4 && Math.min(y, view.height - y) > height;

/** The names that fit whole, largest place first, clear of each other, of marks and of the footer. */
export function layOutLabels(
  places: MapPlace[],
  marked: Point[],
  camera: Camera,
  { left, bottom }: { left: number; bottom: number },
): PlaceLabel[] {
  const floor = camera.height - bottom;
  const scale = { x: left + 44, y: floor - 26, width: 64, height: 18 };
  const credits = { x: left + 114, y: floor - 11, width: 204, height: 14 };
  const marks = marked.map((at) => ({
    ...toScreen(at, camera),
    width: MARK_SIZE,
    height: MARK_SIZE,
  }));
  const shifts = camera.zoom >= DISTRICT_ZOOM ? DISTRICT_SHIFTS : SHIFTS;
  const labels: (PlaceLabel & Box)[] = [];
  for (const place of [...places].sort((a, b) => b.population - a.population)) {
    if (labels.some((label) => label.place.name === place.name)) continue;
    const { x, y } = toScreen(place, camera);
    const isCity = place.population >= CITY_POPULATION;
    const width = place.name.length * LETTER_WIDTH;
    const label = shifts
      .map((shift) => ({
        place,
        isCity,
        shift,
        x,
        y: y + shift,
        width,
        height: LINE_HEIGHT,
      }))
      .find((box) => ![scale, credits, ...marks].some((mark) => overlap(box, mark)));
    if (
      label &&
      isInView(label, { width: camera.width, height: floor }) &&
      !labels.some((other) => overlap(label, other, BREATHING_ROOM))
    ) {
      labels.push(label);
    }
  }
  return labels;
}
