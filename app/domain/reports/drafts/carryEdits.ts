import type { TextEdit, WrittenText } from '../../records/report';
import { foldText } from '../../text';
import { applyChanges, lineChanges, type LineChange } from './lineChanges';
import { citesLostPhoto, renumberPhotos } from './renumber';

interface Body {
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

const bareWords = (text: string) => ` ${foldText(text.replace(/[^\p{L}\p{N}]+/gu, ' '))} `;

const holdsAny = (phrases: readonly string[]) => (line: string) =>
  phrases.some((phrase) => bareWords(line).includes(phrase));

/** The quoted words of these records, line by line, that the text had and has no more. */
function withdrawnPhrases(ids: readonly string[], basis: WrittenText, written: WrittenText): string[] {
  const stillWritten = bareWords(written.text);
  return ids
    .filter((id) => basis.quotes[id] !== written.quotes[id])
    .flatMap((id) => basis.quotes[id]?.split('\n').map(bareWords) ?? [])
    .filter((phrase) => phrase.trim() && !stillWritten.includes(phrase));
}

/**
 * Carries a user's edits over to the text that the records give now. Lines that they never touched follow
 * the records, so a new note comes in, and one made private goes out.
 */
export function carryEdits(
  { text, basis }: TextEdit,
  written: WrittenText,
  privateIds: readonly string[],
): Body {
  if (basis === written || JSON.stringify(basis) === JSON.stringify(written))
    return { text, clashingLines: [], textKeepingClashes: text };

  const renumbered = (old: string) => renumberPhotos(old, basis.photoIds, written.photoIds).split('\n');
  const original = renumbered(basis.text);
  const asTyped = new Set(text.split('\n'));
  const isWithdrawn = holdsAny(withdrawnPhrases(Object.keys(basis.quotes), basis, written));
  const isSecret = holdsAny(withdrawnPhrases(privateIds, basis, written));
  const isOutdated = (line: string) => isWithdrawn(line) || (citesLostPhoto(line) && !asTyped.has(line));

  const stretches = stretchesOf(
    lineChanges(original, renumbered(text)),
    lineChanges(original, written.text.split('\n')),
  );
  const outcomes = stretches.map(({ start, end, byUser, byRecords }) => {
    const kept = applyChanges(original, byUser, start, end);
    const typed = byUser.flatMap(({ lines }) => lines).filter((line) => line.trim());
    if (byRecords.length === 0)
      return {
        start,
        end,
        kept,
        safe: kept.filter((line) => !isOutdated(line)),
        clashing: typed.filter(isOutdated),
      };

    const fresh = applyChanges(original, byRecords, start, end);
    if (typed.length > 0 && kept.join() !== fresh.join())
      return { start, end, kept, safe: fresh, clashing: typed };
    // A line that the user took out stays out when the records reword it.
    const lines = byUser.length > 0 && kept.length === 0 && fresh.length <= end - start ? [] : fresh;
    return { start, end, kept: lines, safe: lines, clashing: [] };
  });

  const textWith = (side: 'safe' | 'kept') =>
    applyChanges(
      original,
      outcomes.map((outcome) => ({ ...outcome, lines: outcome[side] })),
    ).join('\n');
  const wouldLeak = outcomes.some(
    ({ start, end, clashing }) =>
      clashing.length > 0 && [...original.slice(start, end), ...clashing].some(isSecret),
  );
  return {
    text: textWith('safe'),
    clashingLines: outcomes.flatMap(({ clashing }) => clashing),
    textKeepingClashes: wouldLeak ? null : textWith('kept'),
  };
}
