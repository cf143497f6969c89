import type { Size } from '@/lib/size';

const MOST_ZOOM = 4;

/** From the middle of the stage. */
interface Offset {
  x: number;
  y: number;
}

export interface Zoom extends Offset {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Scales so that whatever is under the focus stays under it. */
export function zoomedTo(wanted: number, from: Zoom, focus: Offset = FITTED): Zoom {
  const scale = clamp(wanted, 1, MOST_ZOOM);
  const along = (axis: keyof Offset) =>
    focus[axis] - ((focus[axis] - from[axis]) * scale) / from.scale;
  return { scale, x: along('x'), y: along('y') };
}

/** Keeps a photo's edges from being dragged into the stage. */
export function keptOnStage({ scale, x, y }: Zoom, photo: Size, stage: Size): Zoom {
  const fit = Math.min(stage.width / photo.width, stage.height / photo.height);
  const within = (offset: number, side: keyof Size) => {
    const slack = Math.max(0, (photo[side] * fit * scale - stage[side]) / 2);
    return clamp(offset, -slack, slack);
  };
  return { scale, x: within(x, 'width'), y: within(y, 'height') };
}
