/** For searching and matching: "  Peña " and "pena" fold to the same text. */
export function foldText(text: string): string {
  return oneLine(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

export function oneLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** True when every word of the search is somewhere in the texts. */
export function matchesSearch(search: string, ...texts: (string | null)[]): boolean {
  if (!search.trim()) return true;
  const searched = foldText(texts.join(' '));
  return foldText(search)
    .split(' ')
    .every((word) => searched.includes(word));
}

/** A user's text as one part of a file name that every phone, computer and URI takes. */
export function fileNamePart(text: string, maxLength = 50): string {
  const plain = oneLine(
    text
      .normalize('NFC')
      .replace(/['’]/g, '')
      .replace(/[^\p{L}\p{M}\p{N}_(),-]+/gu, ' '),
  );
  return [...plain].slice(0, maxLength).join('').trim() || '_';
}

/** One order on every phone, whatever its language. */
export const compareNames: (a: string, b: string) => number = new Intl.Collator('en').compare;
