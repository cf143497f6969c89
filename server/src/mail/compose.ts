import { wordErased } from '@mendlane/domain';
import type { TFunction } from 'i18next';
import { knownFacts } from '../format';
import type { MailContent } from './content';
import type { Mail } from './delivery';
import { mailHtml } from './html';

/** One wording, as both HTML and plain text. */
export function composeMail(t: TFunction, content: MailContent): Mail {
  const { to, subject, heading, body, code, quotes = [], facts = [], button, url } = content;
  const { invitation, unsubscribeUrl } = content;
  const paragraphs = [
    heading,
    body,
    code,
    ...quotes.map(({ by, text }) => `${by}:\n${text.replace(/^/gm, '> ')}`),
    knownFacts(t, ...facts)
      .map(({ label, value }) => `${label}: ${value}`)
      .join('\n'),
    button && url && `${button}: ${url}`,
    invitation && `${invitation.text}\n${invitation.label}: ${invitation.url}`,
    content.footnote,
    unsubscribeUrl && `${t('unsubscribe.action')}: ${unsubscribeUrl}`,
  ];
  return {
    to,
    subject,
    text: wordErased(paragraphs.filter(Boolean).join('\n\n'), t),
    html: wordErased(mailHtml(t, content), t),
    unsubscribeUrl,
  };
}
