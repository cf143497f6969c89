import { useEffect, useId, useState } from 'react';
import { createStore, useStore } from 'zustand';

const TWO_FRAMES_MS = 34;

const line = createStore(() => ({ ids: [] as string[], lastLeftAt: -Infinity }));

function isClear() {
  const { ids, lastLeftAt } = line.getState();
  return ids.length === 0 && performance.now() - lastLeftAt > TWO_FRAMES_MS;
}

/** Whether a Modal may show. iOS drops one that comes while another is up or being dismissed. */
export function useModalTurn(): boolean {
  const id = useId();
  const [settled, setSettled] = useState(isClear);
  const isFirst = useStore(line, ({ ids }) => (ids[0] ?? id) === id);

  useEffect(() => {
    line.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      line.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
        lastLeftAt: performance.now(),
      }));
  }, [id]);

  if (settled && !isFirst) setSettled(false);
  useEffect(() => {
    if (settled || !isFirst) return undefined;
    const frame = requestAnimationFrame(() => setSettled(true));
    return () => cancelAnimationFrame(frame);
  }, [settled, isFirst]);

  return settled;
}
