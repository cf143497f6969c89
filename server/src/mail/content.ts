export interface MailContent {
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
export const knownFacts = (
  byLabel: Record<string, string | null>,
): Required<MailContent>['facts'] =>
  Object.entries(byLabel).flatMap(([label, value]) => (value ? [{ label, value }] : []));
