const CITATION =
  /\b((?:photo(?:graph)?|foto(?:graf[ií]a)?)(?:s #?\d+(?:(?:[–-]|,? and |, | y | & | to | a )#?\d+\b(?!:\d))*| #?\d+))/gi;

/** Makes "photo 3" and "photos 1, 2 and 5–9" follow their photos. One that has left the report becomes "?". */
export function renumberPhotos(line: string, oldIds: readonly string[], newIds: readonly string[]) {
  let citesLostPhoto = false;
  const text = line.replace(CITATION, (citation) =>
    citation.replace(/\d+/g, (number) => {
      const id = oldIds[Number(number) - 1];
      if (id === undefined) return number;
      citesLostPhoto ||= !newIds.includes(id);
      return String(newIds.indexOf(id) + 1 || '?');
    }),
  );
  return { text, citesLostPhoto };
}
