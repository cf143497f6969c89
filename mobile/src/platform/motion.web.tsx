import { useState } from 'react';
import { View, type ViewProps } from 'react-native';
import { GLIDE_MS, type Motion, type Pose } from './motionTypes';

const wantsStillness = () => matchMedia('(prefers-reduced-motion: reduce)').matches;

export const useReducedMotion = (): boolean => useState(wantsStillness)[0];

const transformOf = ({ x, y, scale }: Pose) => `translate(${x}px, ${y}px) scale(${scale})`;

function createMotion(start: Pose): Motion {
  let pose = start;
  let view: HTMLElement | null = null;

  function set(next: Pose) {
    pose = next;
    view?.style.setProperty('transform', transformOf(next));
  }

  function glide(next: Pose, from = pose) {
    set(next);
    if (wantsStillness()) return;
    const transform = [from, next].map(transformOf);
    view?.animate({ transform }, { duration: GLIDE_MS, easing: 'ease-in-out' });
  }

  // A dialog's content mounts later than the effect that sets it moving.
  function ref(element: HTMLElement | null) {
    view = element;
    if (pose !== start) glide(pose, start);
  }

  return { viewProps: { ref }, get: () => pose, set, glide };
}

export const useMotion = (start: Pose): Motion => useState(() => createMotion(start))[0];

export const MovingView = View;

export function PulsingView(props: Omit<ViewProps, 'style'>) {
  return <View {...props} className="pulsing" />;
}
