import type { ReactNode } from 'react';
import { Platform } from 'react-native';

/** One that starts a text has the line to itself already. */
const REFERENCE = /(?!^)(ML-[A-Z\d]{4}-[A-Z\d]{2})/;
const WORD_JOINER = '\u2060';

/** Keeps a line from ending at a reference's hyphen. Text that can be copied keeps its characters. */
export function withWholeReferences(text: string, selectable = false): ReactNode {
  const parts = text.split(REFERENCE);
  if (parts.length === 1) return text;
  if (Platform.OS === 'web') {
    return parts.map((part, at) =>
      at % 2 === 0 ? (
        part
      ) : (
        <span key={at} style={{ whiteSpace: 'nowrap' }}>
          {part}
        </span>
      ),
    );
  }
  // A phone has no style for it.
  const joined = (reference: string) => reference.replaceAll('-', `-${WORD_JOINER}`);
  return selectable ? text : parts.map((part, at) => (at % 2 === 0 ? part : joined(part))).join('');
}
