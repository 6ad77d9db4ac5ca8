const CITATION =
  /\b((?:photo(?:graph)?|foto(?:graf[ií]a)?)(?:s #?\d+(?:(?:[–-]|,? and |, | y | & | to | a )#?\d+\b(?!:\d))*| #?\d+))/gi;

const LOST = '[?]';

/** Makes "photo 3" and "photos 1, 2 and 5–9" follow their photos. One that has left the report becomes "[?]". */
export function renumberPhotos(text: string, oldIds: readonly string[], newIds: readonly string[]): string {
  return text.replace(CITATION, (citation) =>
    citation.replace(/\d+/g, (number) => {
      const id = oldIds[Number(number) - 1];
      return id === undefined ? number : String(newIds.indexOf(id) + 1 || LOST);
    }),
  );
}

export const citesLostPhoto = (line: string) => line.includes(LOST);
