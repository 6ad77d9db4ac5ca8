import type { TextEdit, WrittenText } from '../../records/report';
import { applyChanges, lineChanges, type LineChange } from './lineChanges';
import { renumberPhotos } from './renumber';

export interface Body {
  /** The user's edits on today's text. Where the two clash, it has the app's lines, so it is safe to show. */
  text: string;
  /** Edited lines whose records have changed since. The user is asked before they are replaced. */
  clashingLines: string[];
  /** The text with those lines kept. Null when they came from something that is private now. */
  textKeepingClashes: string | null;
}

/** A run of the old text that the user, the records or both have changed. */
interface Stretch {
  start: number;
  end: number;
  byUser: LineChange[];
  byRecords: LineChange[];
}

function stretchesOf(byUser: LineChange[], byRecords: LineChange[]): Stretch[] {
  const usersOwn = new Set(byUser);
  const stretches: Stretch[] = [];
  for (const change of [...byRecords, ...byUser].sort((a, b) => a.start - b.start || a.end - b.end)) {
    let stretch = stretches.at(-1);
    if (!stretch || change.start >= stretch.end) {
      stretch = { start: change.start, end: change.end, byUser: [], byRecords: [] };
      stretches.push(stretch);
    }
    stretch.end = Math.max(stretch.end, change.end);
    stretch[usersOwn.has(change) ? 'byUser' : 'byRecords'].push(change);
  }
  return stretches;
}

const bareWords = (text: string) => ` ${text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()} `;

/**
 * Carries a user's edits over to the text that the records give now. Lines that they never touched follow
 * the records, so a new note comes in, and one made private goes out.
 */
export function carryEdits(
  { text, basis }: TextEdit,
  written: WrittenText,
  privateIds: readonly string[],
): Body {
  if (basis.text === written.text && basis.photoIds.join() === written.photoIds.join())
    return { text, clashingLines: [], textKeepingClashes: text };

  const original = basis.text.split('\n');
  const phrasesOf = (ids: readonly string[]) =>
    ids
      .flatMap((id) => basis.quotes[id]?.split('\n') ?? [])
      .map(bareWords)
      .filter((phrase) => phrase.trim());
  const stillWritten = bareWords(written.text);
  const withdrawn = phrasesOf(
    Object.keys(basis.quotes).filter((id) => basis.quotes[id] !== written.quotes[id]),
  ).filter((phrase) => !stillWritten.includes(phrase));
  const secrets = phrasesOf(privateIds);
  const holdsAny = (phrases: string[]) => (line: string) =>
    phrases.some((phrase) => bareWords(line).includes(phrase));
  const renumbered = (line: string) => renumberPhotos(line, basis.photoIds, written.photoIds);
  const isOutdated = (line: string) => renumbered(line).citesLostPhoto || holdsAny(withdrawn)(line);

  const outcomes = stretchesOf(
    lineChanges(original, text.split('\n')),
    lineChanges(original, written.text.split('\n')),
  ).map(({ start, end, byUser, byRecords }) => {
    const mine = applyChanges(original, byUser, start, end);
    const fresh = applyChanges(original, byRecords, start, end);
    const typed = byUser.flatMap(({ lines }) => lines).filter((line) => line.trim());
    const kept = mine.map((line) => renumbered(line).text);
    if (byRecords.length === 0) {
      const safe = mine.filter((line) => !isOutdated(line)).map((line) => renumbered(line).text);
      return { start, end, safe, kept, clashing: typed.filter(isOutdated) };
    }
    if (typed.length > 0) return { start, end, safe: fresh, kept, clashing: typed };
    // What the user took out stays out, also when its photo number has changed.
    const takenOut = new Set(
      byUser
        .flatMap((change) => original.slice(change.start, change.end))
        .map((line) => renumbered(line).text),
    );
    const isAllOut = byUser.length > 0 && mine.length === 0 && fresh.length <= end - start;
    const lines = isAllOut ? [] : fresh.filter((line) => !line || !takenOut.has(line));
    return { start, end, safe: lines, kept: lines, clashing: [] };
  });

  const textWith = (side: 'safe' | 'kept') =>
    applyChanges(
      original,
      outcomes.map((outcome) => ({ ...outcome, lines: outcome[side] })),
    ).join('\n');
  const wouldLeak = outcomes.some(
    ({ start, end, clashing }) =>
      clashing.length > 0 && [...original.slice(start, end), ...clashing].some(holdsAny(secrets)),
  );
  return {
    text: textWith('safe'),
    clashingLines: outcomes.flatMap(({ clashing }) => clashing),
    textKeepingClashes: wouldLeak ? null : textWith('kept'),
  };
}
