/** Markup of our own making. Everything else that goes into a page is escaped. */
export interface Html {
  source: string;
}

type Part = Html | string | number | false | null | undefined | readonly Part[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

function sourceOf(part: Part): string {
  if (part === false || part === null || part === undefined) return '';
  if (typeof part !== 'object') return String(part).replace(/[&<>"]/g, (sign) => ENTITIES[sign] ?? sign);
  return 'source' in part ? part.source : part.reduce<string>((source, item) => source + sourceOf(item), '');
}

/** A template tag that escapes its values. Attribute values must be in double quotes. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { source: strings.reduce((source, text, index) => source + sourceOf(parts[index - 1]) + text) };
}

export function withLineBreaks(text: string): Html {
  return { source: sourceOf(text).replace(/\r?\n/g, '<br />') };
}
