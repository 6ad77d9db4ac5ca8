import type { ListItem as Point } from '../print/blocks';

const MARKS = { bullet: '•', open: '☐', done: '✓' } as const;
type Mark = Point['mark'];

type Maybe<Value> = Value | false | null | undefined;

export interface Section {
  heading: string | null;
  lines: (string | Point)[];
}

export function point(label: Maybe<string>, text: string, mark: Mark = 'bullet'): Maybe<Point> {
  return text ? { mark, label: label || null, text } : null;
}

/** With no lines, a section is left out of the text. */
export function section(heading: Maybe<string>, lines: Maybe<string | Point>[]): Section {
  return { heading: heading || null, lines: lines.flatMap((line) => line || []) };
}

export const prose = (...lines: Maybe<string>[]) => section(null, lines);

// A blank line inside a user's words would read as the start of a section.
const continued = (text: string, lineStart: string) => text.replace(/\s*\n\s*/g, `\n${lineStart}`);

function lineText(line: string | Point): string {
  if (typeof line === 'string') return continued(line, '');
  return `${MARKS[line.mark]} ${line.label ? `${line.label}: ` : ''}${continued(line.text, '  ')}`;
}

/** Plain text that anyone can edit: a heading ends in a colon, and a blank line ends a section. */
export function bodyText(sections: readonly Section[]): string {
  return sections
    .filter(({ lines }) => lines.length > 0)
    .map(({ heading, lines }) => [...(heading ? [`${heading}:`] : []), ...lines.map(lineText)].join('\n'))
    .join('\n\n');
}

export function labelsOf(sections: readonly Section[]): string[] {
  const lines = sections.flatMap(({ lines }) => lines);
  return [...new Set(lines.flatMap((line) => (typeof line === 'string' ? [] : (line.label ?? []))))];
}

const LONGEST_HEADING = 240;
const MARK_OF: Record<string, Mark> = { '• ': 'bullet', '- ': 'bullet', '☐ ': 'open', '✓ ': 'done' };

function readLine(line: string, labels: readonly string[]): string | Point {
  const mark = MARK_OF[line.slice(0, 2)];
  if (!mark) return line;
  const text = line.slice(2);
  const label = labels.find((known) => text.startsWith(`${known}: `)) ?? null;
  return { mark, label, text: label ? text.slice(label.length + 2) : text };
}

/** Reads a body back, edited or not. Only the given labels are set apart, never a user's own colon. */
export function readBody(text: string, labels: readonly string[]): Section[] {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => {
      const [first = '', ...rest] = paragraph.split(/\n(?! )/).map((line) => line.trim());
      const isHeading = rest.length > 0 && first.length <= LONGEST_HEADING && /^[^•☐✓].*:$/.test(first);
      const lines = (isHeading ? rest : [first, ...rest]).map((line) => readLine(line, labels));
      return section(isHeading && first.slice(0, -1), lines);
    });
}
