import { useState } from 'react';
import { FITTED, keptOnStage, zoomedTo, type Zoom } from '@/lib/repairs/zoom';
import type { Size } from '@/lib/size';
import type { Point, ZoomGestures } from '@/platform/gestureTypes';
import { useMotion } from '@/platform/motion';

const DOUBLE_TAP_SCALE = 2.5;
const SWIPE = 60;
const UNMEASURED: Size = { width: 1, height: 1 };

/** Pinch, drag and double tap. A sideways drag on a photo that is not zoomed is a swipe. */
export function useZoom(onSwipe: (step: 1 | -1) => void) {
  const [stage, setStage] = useState(UNMEASURED);
  const [photo, setPhoto] = useState(UNMEASURED);
  const [restingScale, setRestingScale] = useState(1);
  const motion = useMotion(FITTED);

  const focusAt = ({ x, y }: Point) => ({ x: x - stage.width / 2, y: y - stage.height / 2 });
  const move = (wanted: Zoom) => motion.set(keptOnStage(wanted, photo, stage));

  function glide(wanted: Zoom) {
    motion.glide(keptOnStage(wanted, photo, stage));
    setRestingScale(wanted.scale);
  }

  const gestures: ZoomGestures = {
    onPinch(scaleChange, focus) {
      const zoom = motion.get();
      move(zoomedTo(zoom.scale * scaleChange, zoom, focusAt(focus)));
    },
    onPinchEnd: () => setRestingScale(motion.get().scale),
    onDrag(change) {
      const { scale, x, y } = motion.get();
      move({ scale, x: x + change.x, y: y + change.y });
    },
    onDragEnd(across) {
      if (motion.get().scale === 1 && Math.abs(across) > SWIPE) onSwipe(across < 0 ? 1 : -1);
    },
    onDoubleTap: (at) =>
      glide(restingScale > 1 ? FITTED : zoomedTo(DOUBLE_TAP_SCALE, FITTED, focusAt(at))),
  };

  return {
    gestures,
    viewProps: motion.viewProps,
    scale: restingScale,
    step: (by: 1 | -1) => glide(zoomedTo(restingScale + by, motion.get())),
    reset: () => {
      move(FITTED);
      setRestingScale(1);
    },
    setStage,
    setPhoto,
  };
}
