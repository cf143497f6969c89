import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { ListKeys } from './listKeyTypes';
import { moveFocus } from './moveFocus.web';

const ROW = '[aria-current]';
const OPEN_ROW = '[aria-current=true]';
const HAS_OWN_KEYS = 'input, textarea, select, [role=radiogroup], .leaflet-container';

/** Up and down go through a list. Right goes to the open item, left back, and Escape closes it. */
export function useListKeys(list: RefObject<HTMLElement | null>, keys: ListKeys): void {
  const { enabled, opensOnArrival, closeItem } = keys;
  const find = (selector: string) => [
    ...(list.current?.querySelectorAll<HTMLElement>(selector) ?? []),
  ];

  function goTo(row?: HTMLElement) {
    row?.focus();
    if (opensOnArrival) row?.click();
  }

  function actionsAt(target: Element): Partial<Record<string, () => void>> {
    const rows = find(ROW);
    const [openRow] = find(OPEN_ROW);
    if (target.closest(HAS_OWN_KEYS)) {
      const isSearch = find('[role=searchbox], [type=search]').some((field) => field === target);
      return isSearch && rows.length > 0 ? { ArrowDown: () => goTo(rows[0]) } : {};
    }
    const item = closeItem && document.querySelector<HTMLElement>('[role=main]');
    if (item?.contains(target)) {
      return { ArrowLeft: () => (openRow ?? rows[0])?.focus(), Escape: closeItem };
    }
    const from = target.closest<HTMLElement>(ROW) ?? openRow;
    const index = from ? rows.indexOf(from) : -1;
    return {
      ArrowDown: () => goTo(rows[index + 1]),
      ArrowUp: () => goTo(rows[index - 1]),
      ArrowRight: item ? () => moveFocus(item) : undefined,
      Escape: closeItem,
    };
  }

  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const { key, target, altKey, ctrlKey, metaKey, shiftKey } = event;
    if (altKey || ctrlKey || metaKey || shiftKey || !(target instanceof Element)) return;
    const action = actionsAt(target)[key];
    if (action) event.preventDefault();
    action?.();
  });
  useEffect(() => {
    if (!enabled) return undefined;
    const listener = (event: KeyboardEvent) => onKey(event);
    // Captured, since a TextInput stops its keys from bubbling.
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, [enabled]);

  // An item that closes takes the focus with it, which goes back to the row that last had it.
  const lastRow = useRef<HTMLElement>(null);
  useEffect(() => {
    const view = list.current;
    const noteRow = ({ target }: FocusEvent) => {
      if (target instanceof HTMLElement && target.matches(ROW)) lastRow.current = target;
    };
    view?.addEventListener('focusin', noteRow);
    return () => view?.removeEventListener('focusin', noteRow);
  }, [list]);
  const isAlone = enabled && !closeItem;
  useEffect(() => {
    if (isAlone && document.activeElement === document.body) {
      lastRow.current?.focus({ preventScroll: true });
    }
  }, [isAlone]);
}
