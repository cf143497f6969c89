import type { MailContent } from './content';
import type { Mail } from './delivery';
import { mailHtml } from './html';

const mailText = ({
  heading,
  body,
  quotes = [],
  code,
  facts = [],
  button,
  footnote,
}: MailContent) =>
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
export function composeMail(content: MailContent): Mail {
  const { to, subject } = content;
  return { to, subject, text: mailText(content), html: mailHtml(content) };
}
