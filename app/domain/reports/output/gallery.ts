import { heading } from '../../print/blocks';
import type { Block } from '../../print/pages';
import type { Facts, PhotoFact } from '../facts';
import { placeText } from '../voices/inspector';
import { pairsByArea } from '../voices/voice';
import { capitalized, joined, quoted, type Wording } from '../wording';
import { figureRows, type Figure, type FigureLayout, type Picture } from './figures';

function captionOf(photo: PhotoFact, facts: Facts, wording: Wording): Omit<Figure, 'picture'> {
  const { say, when, category, photoNumbers, numbered } = wording;
  const { area, note, provenance } = photo;
  const items = facts.template === 'punch' ? facts.items.filter((item) => item.photo === photo) : [];
  const hasItemNumbers = facts.audience === 'gc' || facts.audience === 'inspector';
  const own = provenance ? quoted : (text: string) => text;
  const name = provenance ? say('inspector.photographs', numbered([photo])) : photoNumbers([photo]);
  const isTradeTag =
    photo.category === 'other' || (photo.category === 'punch' && facts.audience === 'client');

  return {
    title: joined(
      ' · ',
      capitalized(name),
      area,
      !isTradeTag && category(photo),
      facts.change?.evidence.includes(photo) && say('gallery.evidenceTag'),
    ),
    particulars: provenance
      ? [
          say('gallery.time', { value: when(photo, 'long') }),
          say('gallery.location', { value: placeText(provenance, wording) }),
          say('gallery.source', { value: say(`inspector.source.${provenance.source}`) }),
          ...(provenance.sha256 ? [say('gallery.hash')] : []),
        ]
      : [capitalized(when(photo, photo.time ? 'medium' : 'long'))],
    hash: provenance?.sha256 ?? null,
    remarks: [
      ...(note && !items.some(({ text }) => text === note) ? [own(note)] : []),
      ...items.map(({ number, text, doneOn }) => {
        const status = say(doneOn ? 'status.done' : 'status.open');
        return `${hasItemNumbers ? `${say('item', { number })}, ${status.toLowerCase()}` : status}: ${own(text)}`;
      }),
    ],
  };
}

/** Every photo once, in the order of their numbers: evidence, then pairs, then the rest. */
export function galleryOf(facts: Facts, wording: Wording, pictures: ReadonlyMap<string, Picture>): Block[] {
  const { say } = wording;
  const { audience, change, photos, pairs } = facts;
  const unshown = new Set(photos);

  function group(title: string, wanted: readonly PhotoFact[], layout: FigureLayout): Block[] {
    const figures = wanted.flatMap((photo) => {
      const picture = unshown.delete(photo) && pictures.get(photo.id);
      return picture ? { picture, ...captionOf(photo, facts, wording) } : [];
    });
    return figures.length > 0 ? [heading(title), ...figureRows(figures, layout)] : [];
  }

  const paired = pairs.flat();
  const leading = [
    ...group(
      say('gallery.evidence'),
      change?.evidence.filter((photo) => !paired.includes(photo)) ?? [],
      'large',
    ),
    ...pairsByArea(facts).flatMap(({ area, pairs: some }) =>
      group(area ? say('gallery.pairsOf', { area }) : say('gallery.pairs'), some.flat(), 'pairs'),
    ),
  ];
  const isContactSheet = audience !== 'client' && unshown.size > (leading.length > 0 ? 2 : 4);
  const title = leading.length > 0 ? 'others' : 'all';
  return audience === 'inspector'
    ? [...leading, ...group(say(`gallery.photographs.${title}`), photos, 'beside')]
    : [...leading, ...group(say(`gallery.photos.${title}`), photos, isContactSheet ? 'small' : 'large')];
}
