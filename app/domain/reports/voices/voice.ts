import type { ReportTemplate } from '../../records/report';
import { byArea } from '../areas';
import type { Section } from '../body';
import type { Facts, PhotoFact } from '../facts';
import type { Wording } from '../wording';

export type Writer = (facts: Facts, wording: Wording) => Section[];

export type TemplateWriters = Record<ReportTemplate, Writer>;

/** Each area's pairs, with the work noted there. */
export function pairsByArea({ pairs, notes }: Facts) {
  const unplaced = new Set(notes);
  return byArea(pairs.map((pair) => ({ area: pair[1].area ?? pair[0].area, pair }))).map(([area, group]) => {
    const photos = group.flatMap(({ pair }) => pair);
    const work = notes.filter(
      (note) => photos.some((photo) => photo.area === note.area) && unplaced.delete(note),
    );
    return { area, pairs: group.map(({ pair }) => pair), work };
  });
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
