import { hasLocation, type Point } from './fences';

const DECIMAL = String.raw`(-?\d+\.\d+)`;

// A place's own pin comes first: the numbers after "@" are only the middle of the view.
const IN_LINKS = [
  String.raw`!3d${DECIMAL}!4d${DECIMAL}`,
  String.raw`(?:[?&](?:q|query|ll|coordinate|destination|daddr)=|/(?:place|search)/|geo:)${DECIMAL}(?:,|%2C)(?:\+|%20| )*${DECIMAL}`,
  String.raw`@${DECIMAL},${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

const NUMBER = String.raw`(\d+(?:\.\d+)?)`;
const ANGLE = String.raw`${NUMBER}(?:[°\s]+${NUMBER}(?:['\s]+${NUMBER})?)?[°'"\s]*`;
const BETWEEN = String.raw`[\s,;]*`;

// "O" is west in Spanish.
const LETTERS_AFTER = new RegExp(`^${ANGLE}([NS])${BETWEEN}${ANGLE}([EWO])$`);
const LETTERS_BEFORE = /^([NS])\s*([^EWO]+?)[\s,;]*([EWO])\s*(.+)$/;
const SIGNED = /^([-+]?\d+\.\d+)°?[\s,;]+([-+]?\d+\.\d+)°?$/;

function signedPoint(match: RegExpExecArray | null | undefined): Point | null {
  return match ? { lat: Number(match[1]), lng: Number(match[2]) } : null;
}

function angleOf([degrees, minutes = '0', seconds = '0', letter]: (string | undefined)[]): number {
  if (Number(minutes) >= 60 || Number(seconds) > 60) return NaN;
  const angle = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return letter === 'N' || letter === 'E' ? angle : -angle;
}

function readTyped(typed: string): Point | null {
  const text = (typed.includes('.') ? typed : typed.replace(/(\d+),(\d+)/g, '$1.$2'))
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]/g, '"')
    .replace(/[()[\]]|\b(LAT|LON|LNG)[A-Z]*\s*[:=]?/g, ' ')
    .trim();
  const lettered = LETTERS_AFTER.exec(text.replace(LETTERS_BEFORE, '$2$1 $4$3'));
  return lettered
    ? { lat: angleOf(lettered.slice(1, 5)), lng: angleOf(lettered.slice(5)) }
    : signedPoint(SIGNED.exec(text));
}

/** Reads latitude and longitude as map apps copy them: decimals, degrees and minutes, or a link. */
export function readCoordinates(pasted: string): Point | null {
  const point = signedPoint(IN_LINKS.map((form) => form.exec(pasted)).find(Boolean)) ?? readTyped(pasted);
  return hasLocation(point) ? point : null;
}

/** To about a meter. */
export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
