import type { MapPlace, Point } from '@mendlane/domain';
import { toScreen, type Camera } from './mapCamera';

const LETTER_WIDTH = 6.8;
const LINE_HEIGHT = 14;
const MARK_SIZE = 38;
const BREATHING_ROOM = 18;
const CITY_POPULATION = 500_000;
/** From here in, a place covers enough of the screen for its name to stray further. */
const TOWN_ZOOM = 10;

const STEPS = [0, 14, -14, 28, -28, 42, -42, 56, -56];
const SHIFTS = STEPS.flatMap((x) => STEPS.map((y) => ({ x, y, length: Math.hypot(x, y) }))).sort(
  (a, b) => a.length - b.length,
);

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
  /** How far it steps aside to clear a pin. */
  shift: { x: number; y: number };
}

/** Whether a box lies whole in the view, with nothing over it. */
export type IsClear = (box: Box) => boolean;

const overlap = (a: Box, b: Box, gap = 0) =>
  Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gap &&
  Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gap;

export const textBox = (text: string, at: Point, camera: Camera): Box => ({
  ...toScreen(at, camera),
  width: text.length * LETTER_WIDTH,
  height: LINE_HEIGHT,
});

export function clearOf(
  marked: Point[],
  camera: Camera,
  { left, bottom } = { left: 0, bottom: 0 },
): IsClear {
  const floor = camera.height - bottom;
  const scale = { x: left + 44, y: floor - 26, width: 64, height: 18 };
  const credits = { x: left + 114, y: floor - 11, width: 204, height: 14 };
  const cornerButton = { x: camera.width - 30, y: floor - 30, width: 60, height: 60 };
  const marks = marked.map((at) => ({
    ...toScreen(at, camera),
    width: MARK_SIZE,
    height: MARK_SIZE,
  }));
  const taken = [scale, credits, cornerButton, ...marks];
  return (box) =>
    Math.min(box.x, camera.width - box.x) > box.width / 2 + 4 &&
    Math.min(box.y, floor - box.y) > box.height &&
    !taken.some((other) => overlap(box, other));
}

/** The names that there is room for, largest place first. */
export function layOutLabels(places: MapPlace[], camera: Camera, isClear: IsClear): PlaceLabel[] {
  const shifts = SHIFTS.filter(({ length }) => length <= (camera.zoom >= TOWN_ZOOM ? 60 : 28));
  const labels: (PlaceLabel & Box)[] = [];
  for (const place of [...places].sort((a, b) => b.population - a.population)) {
    const box = textBox(place.name, place, camera);
    const isInView = box.x > 0 && box.x < camera.width && box.y > 0 && box.y < camera.height;
    if (!isInView || labels.some((label) => label.place.name === place.name)) continue;
    const isCity = place.population >= CITY_POPULATION;
    const label = shifts
      .map((shift) => ({ ...box, x: box.x + shift.x, y: box.y + shift.y, place, isCity, shift }))
      .find(isClear);
    if (label && !labels.some((other) => overlap(label, other, BREATHING_ROOM))) labels.push(label);
  }
  return labels;
}
