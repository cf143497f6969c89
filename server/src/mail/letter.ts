import type { Mail } from './delivery';
import { letterHtml } from './letter-html';

export interface Letter {
  to: string;
  subject: string;
  /** A small line above the heading. */
  eyebrow?: string;
  heading: string;
  body: string;
  /** What someone wrote, shown under their name. */
  quotes?: { by: string; text: string }[];
  /** Set large, to be read off or copied. */
  code?: string;
  facts?: { label: string; value: string }[];
  button?: { label: string; url: string };
  footnote: string;
}

/** Leaves out those with no value. */
export const knownFacts = (byLabel: Record<string, string | null>): Required<Letter>['facts'] =>
  Object.entries(byLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));

const letterText = ({ heading, body, quotes = [], code, facts = [], button, footnote }: Letter) =>
  [
    heading,
    body,
    code,
    ...quotes.map(({ by, text }) => `${by}:\n${text.replace(/^/gm, '> ')}`),
    facts.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    button && `${button.label}: ${button.url}`,
    footnote,
  ]
    .filter(Boolean)
    .join('\n\n');

/** One wording, as both HTML and plain text. */
export function composeLetter(letter: Letter): Mail {
  const { to, subject } = letter;
  return { to, subject, text: letterText(letter), html: letterHtml(letter) };
}
