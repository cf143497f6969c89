import escapeHtml from 'escape-html';
import type { TFunction } from 'i18next';
import { knownFacts } from '../format';
import type { MailContent } from './content';

// Tables and inline styles, because mail programs drop most other layout.

type Parts = Required<MailContent>;

const FONT = "'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const TABLE = 'role="presentation" width="100%" cellpadding="0" cellspacing="0"';

const DARK = `@media (prefers-color-scheme:dark){
.ground{background:#0b1019!important}
.card{background:#151c28!important}
.card,.rule{border-color:#263045!important}
.ink{color:#f3f5f8!important}
.muted{color:#a3adbd!important}
.brand{color:#8db4ff!important}
.tint{background:#1e2a44!important}}`;

const codeBlock = (code: string) =>
  `<p class="tint brand" style="margin:20px 0 0;padding:18px 0 18px 8px;background:#eff6ff;border-radius:14px;text-align:center;font-size:32px;line-height:40px;font-weight:800;letter-spacing:8px;color:#1d4ed8">${escapeHtml(code)}</p>`;

const quoteBlock = ({ by, text }: Parts['quotes'][number]) =>
  `<div class="tint" style="margin:12px 0 0;padding:12px 16px;background:#f3f4f6;border-radius:16px 16px 16px 4px">
<div class="muted" style="font-size:12px;font-weight:700;color:#5b6472">${escapeHtml(by)}</div>
<div dir="auto">${escapeHtml(text).replaceAll('\n', '<br>')}</div>
</div>`;

const CELL = 'padding:10px 0;border-top:1px solid #eceef2;font-size:14px;line-height:20px';

// The label's column widens to its longest word. Only a value, which may be typed text, breaks one.
const factRow = ({ label, value }: { label: string; value: string }) => `<tr valign="top">
<td class="rule muted" width="84" style="${CELL};padding-right:8px;color:#5b6472">${escapeHtml(label)}</td>
<td class="rule" align="right" style="${CELL};font-weight:600;word-break:break-word">${escapeHtml(value)}</td>
</tr>`;

const factsBlock = (t: TFunction, facts: Parts['facts']) =>
  `<table ${TABLE} style="margin-top:20px">${knownFacts(t, ...facts)
    .map(factRow)
    .join('')}</table>`;

const buttonBlock = (label: string, url: string) =>
  `<table ${TABLE} style="margin-top:14px"><tr><td align="center" style="background:#2563eb;border-radius:16px;mso-padding-alt:15px">
<a href="${escapeHtml(url)}" style="display:block;padding:15px;font-size:16px;font-weight:700;color:#ffffff;text-decoration:none">${escapeHtml(label)}</a>
</td></tr></table>`;

const invitationBlock = ({ text, label, url }: Parts['invitation']) =>
  `<div class="tint" style="margin-top:16px;padding:16px 16px 4px;background:#eff6ff;border-radius:16px;text-align:center">${escapeHtml(text)}<br>
<a class="brand" href="${escapeHtml(url)}" style="font-weight:700;line-height:44px;color:#1d4ed8">${escapeHtml(label)}</a>
</div>`;

const eyebrowLine = (eyebrow: string) =>
  `<p style="margin:0 0 6px;font-size:13px;line-height:18px;font-weight:600;color:#dbeafe">${escapeHtml(eyebrow)}</p>`;

const unsubscribeLine = (t: TFunction, url: string) =>
  `<br><a class="brand" href="${escapeHtml(url)}" style="line-height:44px;color:#1d4ed8">${escapeHtml(t('unsubscribe.action'))}</a>`;

export function mailHtml(t: TFunction, content: MailContent): string {
  const { subject, eyebrow, heading, body, code, quotes = [], facts, button, footnote } = content;
  return `<!doctype html>
<html lang="${t('language')}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>${escapeHtml(subject)}</title>
<style>${DARK}</style>
</head>
<body class="ground" style="margin:0;padding:28px 16px;background:#f9fafb">
<table ${TABLE} class="ink" align="center" style="max-width:480px;table-layout:fixed;overflow-wrap:break-word;font-family:${FONT};color:#111827">
<tr><td class="brand" style="padding:0 4px 16px;font-size:22px;font-weight:800;letter-spacing:-0.5px;color:#1d4ed8">Mendlane</td></tr>
<tr><td style="padding:24px 20px;background:#1d4ed8;border-radius:20px 20px 0 0">
${eyebrow ? eyebrowLine(eyebrow) : ''}
<h1 style="margin:0;font-size:24px;line-height:30px;font-weight:800;letter-spacing:-0.4px;color:#ffffff">${escapeHtml(heading)}</h1>
</td></tr>
<tr><td class="card" style="padding:20px;background:#ffffff;border:1px solid #eceef2;border-top:0;border-radius:0 0 20px 20px;font-size:15px;line-height:22px">
<p style="margin:0">${escapeHtml(body)}</p>
${code ? codeBlock(code) : ''}
${quotes.map(quoteBlock).join('')}
${facts ? factsBlock(t, facts) : ''}
${button && content.url ? buttonBlock(button, content.url) : ''}
${content.invitation ? invitationBlock(content.invitation) : ''}
</td></tr>
<tr><td class="muted" style="padding:16px 4px 0;font-size:13px;line-height:19px;color:#5b6472">${escapeHtml(footnote)}${content.unsubscribeUrl ? unsubscribeLine(t, content.unsubscribeUrl) : ''}</td></tr>
</table>
</body>
</html>`;
}
