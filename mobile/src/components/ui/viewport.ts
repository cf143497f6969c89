import { createContext } from 'react';
import type { NativeScrollEvent, ScrollView, View } from 'react-native';

const MARGIN = 16;
// A problem's field lies above it, and a message's earlier ones.
const ROOM_ABOVE = 140;

type Measurable = Pick<View, 'measureInWindow'> | null | undefined;

export interface ShownProblem {
  view: Measurable;
  /** Set for one that holds its form up. */
  focus?: () => void;
}

export type Viewport = ReturnType<typeof createViewport>;

/** The scrolling part of the screen or sheet that a component is in. */
export const ViewportContext = createContext<Viewport | null>(null);

const measure = (view: NonNullable<Measurable>) =>
  new Promise<{ top: number; height: number }>((resolve) =>
    view.measureInWindow((_, top, __, height) => resolve({ top, height })),
  );

/** Knows what of a scroller's content is in view. `covered` is how much of its foot is hidden. */
export function createViewport(covered = () => 0) {
  const listeners = new Set<() => void>();
  const problems = new Set<ShownProblem>();
  const newProblems: ShownProblem[] = [];
  let scroller: ScrollView | null = null;
  let offset = 0;

  const notify = () => listeners.forEach((listener) => listener());

  /** A view's edges, counted from the top of the `room` that is in view. */
  async function locate(view: Measurable) {
    const frame = scroller?.getNativeScrollRef();
    if (!view || !frame) return null;
    const [own, outer] = await Promise.all([measure(view), measure(frame)]);
    // In a browser, a screen under another has no size.
    if (!own.height) return null;
    const top = own.top - outer.top;
    return { top, bottom: top + own.height, room: outer.height - covered() };
  }

  async function reveal(view: Measurable, { animated = false } = {}): Promise<void> {
    const place = await locate(view);
    if (!place || (place.top >= 0 && place.bottom <= place.room)) return;
    const toTop = place.top - Math.min(ROOM_ABOVE, place.room / 3);
    const step = place.top < 0 ? toTop : Math.min(toTop, place.bottom - place.room + MARGIN);
    scroller?.scrollTo({ y: Math.max(0, offset + step), animated });
  }

  async function topmost(among: ShownProblem[]) {
    const tops = await Promise.all(
      among.map(async ({ view }) => (await locate(view))?.top ?? Infinity),
    );
    return among[tops.indexOf(Math.min(...tops))];
  }

  return {
    locate,
    reveal,
    scrollToEnd: (how?: { animated: boolean }) => scroller?.scrollToEnd(how),

    scrollerProps: {
      ref: (view: ScrollView | null) => {
        scroller = view;
      },
      scrollEventThrottle: 16,
      onLayout: notify,
      onContentSizeChange: notify,
      onScroll: ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => {
        offset = nativeEvent.contentOffset.y;
        notify();
      },
    },

    /** Calls back now, and whenever what is in view may have changed. Returns how to stop. */
    watch(listener: () => void): () => void {
      listeners.add(listener);
      listener();
      return () => listeners.delete(listener);
    },

    /** Of problems that appear together, the topmost is brought into view. Returns how to remove it. */
    addProblem(problem: ShownProblem): () => void {
      problems.add(problem);
      newProblems.push(problem);
      queueMicrotask(
        () => void topmost(newProblems.splice(0)).then((first) => reveal(first?.view)),
      );
      return () => problems.delete(problem);
    },

    async focusFirstProblem(): Promise<void> {
      const first = await topmost([...problems].filter(({ focus }) => focus));
      first?.focus?.();
      await reveal(first?.view);
    },
  };
}
