import { useEffect, useEffectEvent } from 'react';
import type { OnScan } from './scannerTypes';

/** A pause longer than this starts another run of keys. */
const PAUSE_MS = 300;
const SHORTEST_CODE = 6;
const US_SIGNS: Partial<Record<string, string>> = {
  Minus: '-_',
  Period: '.>',
  Semicolon: ';:',
  Slash: '/?',
};

function onUsKeyboard({ code, shiftKey }: KeyboardEvent) {
  const [, capital] = /^(?:Key|Digit)(.)$/.exec(code) ?? [];
  if (capital) return shiftKey ? capital : capital.toLowerCase();
  return US_SIGNS[code]?.[Number(shiftKey)] ?? '';
}

function startRun({ target }: KeyboardEvent) {
  const isField = target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
  return { typed: '', us: '', field: isField ? { target, before: target.value } : undefined };
}

function putBack({ target, before }: NonNullable<ReturnType<typeof startRun>['field']>) {
  // Past React's own setter, which would take the change for one that it already knows.
  Reflect.set(Object.getPrototypeOf(target) as object, 'value', before, target);
  target.dispatchEvent(new Event('input', { bubbles: true }));
}

/** A keyboard scanner types its code in one run, wherever the focus is, and then presses Enter. */
export function useKeyboardScanner(onScan: OnScan): void {
  const offer = useEffectEvent(onScan);

  useEffect(() => {
    let run: ReturnType<typeof startRun> | undefined;
    let lastAt = 0;

    function listener(event: KeyboardEvent) {
      // No code holds a Tab, so a person is going from field to field.
      if (event.key === 'Tab') run = undefined;
      if (!event.code || event.repeat || event.key === 'Tab') return;
      if (!run || event.timeStamp - lastAt > PAUSE_MS) run = startRun(event);
      lastAt = event.timeStamp;
      const { typed, us, field } = run;
      const isLong = typed.length >= SHORTEST_CODE;

      if (event.key !== 'Enter') {
        run.us += onUsKeyboard(event);
        if (event.key.length > 1) return;
        run.typed += event.key;
        // Or a slash would start Firefox's search, and a space would press the button in focus.
        if (isLong && !field) event.preventDefault();
        return;
      }
      run = undefined;
      if (!isLong || !offer({ readings: [typed, us], inField: Boolean(field) })) return;
      event.preventDefault();
      event.stopPropagation();
      if (field) putBack(field);
    }

    window.addEventListener('keydown', listener, true);
    return () => window.removeEventListener('keydown', listener, true);
  }, []);
}
