export interface Pose {
  x: number;
  y: number;
  scale: number;
}

/** Moves one `MovingView` with no render. */
export interface Motion {
  /** To be spread on the view. */
  viewProps: object;
  get: () => Pose;
  set: (pose: Pose) => void;
  glide: (pose: Pose) => void;
}

export const GLIDE_MS = 180;
