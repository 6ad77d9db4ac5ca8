import { areasOf, byArea } from '../areas';
import { point, prose, section } from '../body';
import { isOneDay, loosePhotos, type ChangeFact, type Facts, type NoteFact } from '../facts';
import { capitalized, joined, quoted, sentences, withAside, type Wording } from '../wording';
import { pairsByArea, type TemplateWriters, type Writer } from './voice';

const BACKGROUND_KINDS = ['work', 'reading', 'delay'] as const;

function noteLines(notes: readonly NoteFact[], facts: Facts, { say, day }: Wording) {
  return notes.map((note) => {
    const kind = BACKGROUND_KINDS.find((known) => known === note.kind);
    const label = joined(
      ', ',
      kind && say(`note.${kind}`),
      note.area,
      !isOneDay(facts) && day(note.day, 'monthDay'),
    );
    return point(label, sentences(note.text));
  });
}

/** Each template is the change's background, and is worded so that nobody takes it for the scope. */
const BACKGROUNDS: TemplateWriters = {
  daily(facts, wording) {
    const { say, dates, numbered } = wording;
    const others = loosePhotos(facts);
    return [
      section(say('change.siteLog', dates(facts.range, 'spoken')), [
        ...noteLines(facts.notes, facts, wording),
        others.length > 0 && say('change.forReference', numbered(others)),
      ]),
    ];
  },

  beforeAfter(facts, wording) {
    const { say, when, numbered } = wording;
    const others = loosePhotos(facts);
    const comparisons = pairsByArea(facts).map(({ area, pairs }) => {
      const lines = pairs.map(([before, after]) =>
        say('change.compare', {
          before: before.number,
          after: after.number,
          start: when(before, 'monthDay'),
          end: when(after, 'monthDay'),
        }),
      );
      return point(area, sentences(...lines));
    });
    return [
      section(say('change.thenAndNow'), [
        ...comparisons,
        others.length > 0 && say('change.forReference', numbered(others)),
      ]),
    ];
  },

  punch(facts, { say, day, photoNumbers, numbered }) {
    const others = loosePhotos(facts);
    return [
      section(say('change.punchList', { day: day(facts.range.end, 'long') }), [
        facts.items.length > 0 && say('change.itemsForReference', { count: facts.items.length }),
        ...facts.items.map(({ text, photo, doneOn }) => {
          const aside = joined(
            '; ',
            say(doneOn ? 'status.done' : 'status.open').toLowerCase(),
            photo && photoNumbers([photo]),
          );
          return point(null, withAside(text, aside));
        }),
        others.length > 0 && say('change.forReference', numbered(others)),
      ]),
    ];
  },

  photoLog(facts, { say, photoNumbers, numbered }) {
    const others = loosePhotos(facts);
    return [
      section(say('change.photoRecord'), [
        others.length > 0 && say('change.forReference', numbered(others)),
        ...byArea(areasOf(others).length > 0 ? others : []).map(([area, photos]) =>
          point(area ?? say('noArea'), sentences(capitalized(photoNumbers(photos)))),
        ),
      ]),
    ];
  },
};

function terms({ addedCostCents, addedDays }: ChangeFact, { say, format }: Wording): string {
  if (addedCostCents === null && addedDays === null) return say('change.noTerms');
  const cost = addedCostCents
    ? say('change.cost', { cost: format.money(addedCostCents) })
    : say('change.freeOfCost');
  const time = say('change.time', { count: addedDays ?? 0 });
  if (addedDays === null) return sentences(cost, say('change.timeNotStated'));
  return addedCostCents === null ? sentences(time, say('change.costNotStated')) : sentences(cost, time);
}

/** A request to decide on: what changes and why, what shows it, and what it adds. */
export const writeChangeOrder: Writer = (facts, wording) => {
  const { say, day, when, photoNumbers } = wording;
  const { change, company, job } = facts;
  const background = BACKGROUNDS[facts.template](facts, wording);
  if (!change) return [prose(sentences(say('change.none', { job: job.name }))), ...background];

  const parties = { company: company.name, client: job.clientName, job: joined(', ', job.name, job.address) };
  return [
    prose(
      sentences(
        say(job.clientName ? 'change.asksClient' : 'change.asks', parties),
        say('change.identity', { number: change.number, day: day(change.date, 'long') }),
      ),
    ),
    section(say('change.scope'), [sentences(change.scopeChange)]),
    section(say('change.reason'), [sentences(change.reason)]),
    section(
      say('change.evidence'),
      change.evidence.map((photo) =>
        point(
          capitalized(photoNumbers([photo])),
          joined(' ', sentences(joined(', ', photo.area, when(photo, 'long'))), quoted(photo.note)),
        ),
      ),
    ),
    ...background,
    section(say('change.terms'), [terms(change, wording)]),
  ];
};
