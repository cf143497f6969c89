import escapeHtml from 'escape-html';
import type { Mail } from './delivery';

interface Letter {
  to: string;
  subject: string;
  heading: string;
  body: string;
  /** Set large, to be read off or copied. */
  code: string;
  footnote: string;
}

const FONT = "'Plus Jakarta Sans',-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

// Tables and inline styles, because mail programs drop most other layout.
const toHtml = ({ subject, heading, body, code, footnote }: Letter) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(subject)}</title>
</head>
<body style="margin:0;padding:32px 16px;background:#f9fafb">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px;font-family:${FONT};color:#111827">
<tr><td style="padding:0 4px 16px;font-size:22px;font-weight:800;letter-spacing:-0.5px;color:#1d4ed8">Mendlane</td></tr>
<tr><td style="padding:28px 24px;background:#ffffff;border:1px solid #eceef2;border-radius:20px">
<h1 style="margin:0 0 8px;font-size:22px;line-height:28px">${escapeHtml(heading)}</h1>
<p style="margin:0 0 20px;font-size:15px;line-height:22px;color:#5b6472">${escapeHtml(body)}</p>
<p style="margin:0;padding:18px 0;background:#eff6ff;border-radius:14px;text-align:center;font-size:32px;font-weight:800;letter-spacing:8px;color:#1d4ed8">${escapeHtml(code)}</p>
</td></tr>
<tr><td style="padding:16px 4px 0;font-size:13px;line-height:19px;color:#5b6472">${escapeHtml(footnote)}</td></tr>
</table>
</body>
</html>`;

/** One wording, as both HTML and plain text. */
export function composeLetter(letter: Letter): Mail {
  const { to, subject, heading, body, code, footnote } = letter;
  return { to, subject, text: [heading, body, code, footnote].join('\n\n'), html: toHtml(letter) };
}
