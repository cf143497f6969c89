import type { Facts } from '../format';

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
  facts?: Facts[];
  button?: string;
  url?: string;
  /** A second thing to do, under the button. */
  invitation?: { text: string; label: string; url: string };
  footnote: string;
  /** For any mail that "E-mail updates" turns off. */
  unsubscribeUrl?: string;
}
