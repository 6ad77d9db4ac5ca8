import { groupBy } from '../../collections';

/** The lines from `start` up to `end` of the original became `lines`. */
export interface LineChange {
  start: number;
  end: number;
  lines: string[];
}

interface Match {
  from: number;
  to: number;
  previous: Match | undefined;
}

/** The end of the longest run of lines that both texts have in the same order (Hunt and Szymanski). */
function lastCommonLine(original: readonly string[], changed: readonly string[]): Match | undefined {
  const placesOf = groupBy([...changed.keys()].reverse(), (index) => changed[index]);
  const runEnds: Match[] = [];
  original.forEach((line, from) => {
    let length = runEnds.length;
    for (const to of placesOf.get(line) ?? []) {
      while ((runEnds[length - 1]?.to ?? -1) >= to) length--;
      if (runEnds[length]?.to !== to) runEnds[length] = { from, to, previous: runEnds[length - 1] };
    }
  });
  return runEnds.at(-1);
}

export function lineChanges(original: readonly string[], changed: readonly string[]): LineChange[] {
  const changes: LineChange[] = [];
  let match: Match | undefined = {
    from: original.length,
    to: changed.length,
    previous: lastCommonLine(original, changed),
  };
  for (; match; match = match.previous) {
    const start = (match.previous?.from ?? -1) + 1;
    const lines = changed.slice((match.previous?.to ?? -1) + 1, match.to);
    // Lines reworded one for one are separate changes, so that an edit to one leaves its neighbors free.
    if (lines.length === match.from - start)
      changes.unshift(
        ...lines.map((line, index) => ({ start: start + index, end: start + index + 1, lines: [line] })),
      );
    else changes.unshift({ start, end: match.from, lines });
  }
  return changes;
}

/** The original's lines from `start` up to `end`, with changes that lie among them in order. */
export function applyChanges(
  original: readonly string[],
  changes: readonly LineChange[],
  start = 0,
  end = original.length,
): string[] {
  return [
    ...changes.flatMap((change, index) => [
      ...original.slice(changes[index - 1]?.end ?? start, change.start),
      ...change.lines,
    ]),
    ...original.slice(changes.at(-1)?.end ?? start, end),
  ];
}
