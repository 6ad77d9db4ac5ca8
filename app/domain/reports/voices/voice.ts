import type { ReportTemplate } from '../../records/report';
import { byArea } from '../areas';
import type { Section } from '../body';
import type { Facts, PhotoFact } from '../facts';
import type { Wording } from '../wording';

export type Writer = (facts: Facts, wording: Wording) => Section[];

export type TemplateWriters = Record<ReportTemplate, Writer>;

export function pairsByArea({ pairs }: Facts) {
  const located = pairs.map((pair) => ({ area: pair[1].area ?? pair[0].area, pair }));
  return byArea(located).map(([area, group]) => ({ area, pairs: group.map(({ pair }) => pair) }));
}

/** The few photos whose notes are worth repeating in the text. Every note is in its caption. */
export function highlightsOf(photos: readonly PhotoFact[], most: number): PhotoFact[] {
  const weight = ({ category, favorite }: PhotoFact) => (category === 'damage' ? 2 : 0) + Number(favorite);
  return photos
    .filter(({ note }) => note)
    .sort((a, b) => weight(b) - weight(a) || b.number - a.number)
    .slice(0, most)
    .sort((a, b) => a.number - b.number);
}
