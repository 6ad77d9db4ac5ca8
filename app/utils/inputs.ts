import * as z from 'zod/mini';
import { LIMITS } from '@/domain/limits';
import { oneLine } from '@/domain/text';
import { readTypedNumber } from '@/domain/typedNumber';
import { i18n } from '@/locales/i18n';

/** A form field that turns what was typed into a value, or calls `reject` with what to tell the user. */
export function typedInput<Value>(read: (typed: string, reject: (message: string) => never) => Value) {
  return z.pipe(
    z.string(),
    z.transform((typed: string, context) =>
      read(typed, (message) => {
        context.issues.push({ code: 'custom', message, input: typed });
        return z.NEVER;
      }),
    ),
  );
}

/** What to say when a text is past its limit. */
export function tooLongMessage(text: string, limit: number): string | undefined {
  const length = text.length > limit ? [...text].length : 0;
  return length > limit ? i18n.t('common.input.tooLong', { limit, length }) : undefined;
}

type Reader<Value> = Parameters<typeof typedInput<Value>>[0];

const required = <Value>(read: Reader<Value>) =>
  typedInput((typed, reject) =>
    typed.trim() ? read(typed, reject) : reject(i18n.t('common.input.required')),
  );

const optional = <Value>(read: Reader<Value>) =>
  typedInput((typed, reject) => (typed.trim() ? read(typed, reject) : null));

function textReader(tidy: (typed: string) => string, limit: number): Reader<string> {
  return (typed, reject) => {
    const text = tidy(typed);
    const message = tooLongMessage(text, limit);
    return message ? reject(message) : text;
  };
}

interface NumberRange {
  min: number;
  max: number;
  whole?: boolean;
}

function numberReader({ min, max, whole }: NumberRange): Reader<number> {
  return (typed, reject) => {
    const value = readTypedNumber(typed);
    if (whole && !Number.isInteger(value)) return reject(i18n.t('common.input.notWhole'));
    if (value === null) return reject(i18n.t('common.input.notANumber'));
    return value < min || value > max ? reject(i18n.t('common.input.outOfRange', { min, max })) : value;
  };
}

const readNote = textReader((typed) => typed.trim(), LIMITS.note);

export const requiredLine = (limit: number = LIMITS.line) => required(textReader(oneLine, limit));
export const optionalLine = () => optional(textReader(oneLine, LIMITS.line));
export const requiredNote = () => required(readNote);
export const optionalNote = () => typedInput(readNote);
export const requiredNumber = (range: NumberRange) => required(numberReader(range));
export const optionalNumber = (range: NumberRange) => optional(numberReader(range));

/** Typed in dollars. */
export const optionalCents = (dollars: NumberRange) =>
  optional((typed, reject) => Math.round(numberReader(dollars)(typed, reject) * 100));

export const hourlyRateInCents = () => optionalCents({ min: 0, max: 10_000 });
