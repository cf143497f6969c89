import { useEffect, useEffectEvent, useState } from 'react';
import { createStore } from 'zustand';

// Android's keyboards compose every Latin word too, but those read as they are typed.
const AWAITS_CONVERSION = /[\u1100-\u11ff\u3000-\ud7af\uff00-\uffef]/;
const HANDLED_BY_INPUT_METHOD = 229;

const composing = createStore(() => false);
const taken = new Set<string>();

/** The keys that pick or drop a word reach nothing else: no send, search, shortcut or closing. */
function keepKey(event: KeyboardEvent): void {
  // oxlint-disable-next-line typescript/no-deprecated -- Safari ends the composition before its last key, which only this tells apart
  if (event.isComposing || event.keyCode === HANDLED_BY_INPUT_METHOD) {
    taken.add(event.code);
    event.stopImmediatePropagation();
  } else {
    taken.delete(event.code);
  }
}

function keepRelease(event: KeyboardEvent): void {
  if (taken.delete(event.code)) event.stopImmediatePropagation();
}

addEventListener('keydown', keepKey, true);
addEventListener('keyup', keepRelease, true);
addEventListener(
  'compositionupdate',
  ({ data }) => composing.setState(AWAITS_CONVERSION.test(data)),
  true,
);
for (const ending of ['compositionend', 'focusin']) {
  addEventListener(ending, () => composing.setState(false), true);
}

/** A field's props that pass its text on only when it is the word meant: 画面, and not がめん. */
export function useSettledText(value: string, onChangeText: (text: string) => void) {
  const [unsettled, setUnsettled] = useState<string>();

  function change(text: string) {
    const isHeld = composing.getState();
    setUnsettled(isHeld ? text : undefined);
    if (!isHeld) onChangeText(text);
  }

  const settle = useEffectEvent(() => {
    if (unsettled !== undefined) change(unsettled);
  });
  useEffect(() => composing.subscribe(() => settle()), []);

  return { value: unsettled ?? value, onChangeText: change };
}
