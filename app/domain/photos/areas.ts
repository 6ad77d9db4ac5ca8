import { compareNames, foldText, matchesSearch, oneLine } from '../text';

const findSame = (typed: string, earlier: readonly string[]) =>
  earlier.find((area) => foldText(area) === foldText(typed));

/** " kitchen" joins the job's "Kitchen", so that a report never lists one area twice. */
export function settleArea(typed: string, earlier: readonly string[]): string | null {
  return findSame(typed, earlier) ?? (oneLine(typed) || null);
}

/** Narrows as the user types, and shows them all again once one is chosen. */
export function suggestAreas(typed: string, earlier: readonly string[]): string[] {
  const search = findSame(typed, earlier) ? '' : typed;
  return earlier.filter((area) => matchesSearch(search, area)).sort(compareNames);
}
