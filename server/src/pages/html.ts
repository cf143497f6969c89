import escapeHtml from 'escape-html';

/** Markup, as opposed to text. */
export interface Html {
  markup: string;
}

type Part = Html | string | number | false | null | undefined | Part[];

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  if (typeof part === 'string' || typeof part === 'number') return escapeHtml(String(part));
  return part ? part.markup : '';
}

/** Escapes each value that is not markup itself. Attributes must be quoted. */
export const html = (raw: TemplateStringsArray, ...parts: Part[]): Html => ({
  markup: String.raw({ raw }, ...parts.map(render)),
});
