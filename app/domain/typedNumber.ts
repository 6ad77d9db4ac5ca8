const PLAIN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_THOUSANDS = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const POINT_THOUSANDS = /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/;
const SPACE_THOUSANDS = /^([1-9]\d{0,2}(?:\s\d{3})+)(?:[.,](\d{0,2}))?$/;

/**
 * Reads an amount of up to two decimals as people type it: "22,50", " $1,200.00 ", "-$40".
 * Null for anything else, including "1.200", which could be either of two amounts.
 */
export function readTypedNumber(typed: string): number | null {
  const text = typed.replace('$', '').trim();
  const sign = /^[-−]/.test(text) ? -1 : 1;
  const digits = sign < 0 ? text.slice(1).trim() : text;
  if (!/\d/.test(digits)) return null;
  for (const form of [PLAIN, COMMA_THOUSANDS, POINT_THOUSANDS, SPACE_THOUSANDS]) {
    const [, whole, decimals = ''] = form.exec(digits) ?? [];
    if (whole !== undefined) return sign * Number(`0${whole.replace(/\D/g, '')}.${decimals}`);
  }
  return null;
}
