import { fromKg, limits, textLength, toKg, type WeightUnit } from '@workout-timer/catalog';
import { isExists } from 'date-fns/isExists';

/** What a field holds, or why it cannot be read. */
export type Parsed<T> = { ok: true; value: T } | { ok: false; message: string };

const accept = <T>(value: T): Parsed<T> => ({ ok: true, value });
const refuse = (message: string): Parsed<never> => ({ ok: false, message });

/** Number pads follow the phone's language: full-width, Arabic and Persian digits are digits too. */
const plain = (text: string): string =>
  text
    .normalize('NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('٫', '.')
    .trim();

/** Seconds from `4:30`, `04:30`, `:45`, `75:00` or `1:02:03`. */
export function parseTime(typed: string): Parsed<number> {
  const text = plain(typed);
  if (/^\d+$/.test(text)) return refuse('Add a colon between minutes and seconds, as in 4:30.');
  if (/^\d*[.,]\d+$/.test(text)) {
    return refuse(`${text} could be decimal minutes. Use a colon, as in 4:30.`);
  }
  const parts = text.split(':').map((part) => part.trim());
  if (!/^\d*(:\d+){1,2}$/.test(parts.join(':'))) {
    return refuse('Enter minutes and seconds, as in 4:30, or 1:02:03 with hours.');
  }
  const sixtieths = parts.slice(1);
  if (sixtieths.some((part) => part.length !== 2)) {
    return refuse('Use two digits after a colon, as in 4:03 or 4:30.');
  }
  if (sixtieths.some((part) => Number(part) >= 60)) {
    return refuse('The number after a colon must be under 60.');
  }
  const sec = parts.reduce((total, part) => total * 60 + Number(part), 0);
  return sec >= limits.timeSec.min && sec <= limits.timeSec.max
    ? accept(sec)
    : refuse('A time must be between 0:01 and 24:00:00.');
}

/** Rounds, reps or intervals. */
export function parseCount(typed: string): Parsed<number> {
  const text = plain(typed);
  if (/^\d*[.,]\d+$/.test(text)) return refuse('Enter a whole number, without a comma or a point.');
  return /^\d+$/.test(text) && Number(text) <= limits.count.max
    ? accept(Number(text))
    : refuse(`Enter a whole number from 0 to ${limits.count.max}.`);
}

/** Kilograms from `65`, `65.5` or `65,5` in `unit`, or in the unit typed after the number. */
export function parseLoad(typed: string, unit: WeightUnit): Parsed<number> {
  const [, number, typedUnit] =
    /^(-?(?:\d+(?:[.,]\d*)?|[.,]\d+))\s*(?:(kg|lb)s?)?$/.exec(plain(typed).toLowerCase()) ?? [];
  if (number === undefined) return refuse('Enter one number, as in 65 or 65.5.');
  if (/[.,]\d{3}$/.test(number)) {
    return refuse(`${number} could be thousands or decimals. Use two decimals at most.`);
  }
  const loadUnit = typedUnit === 'kg' || typedUnit === 'lb' ? typedUnit : unit;
  const kg = toKg(Number(number.replace(',', '.')), loadUnit);
  return !number.startsWith('-') && kg <= limits.loadKg.max
    ? accept(kg)
    : refuse(`A load must be between 0 and ${fromKg(limits.loadKg.max, loadUnit)} ${loadUnit}.`);
}

/** A calendar day from `2027-01-06`, `2027/1/6` or `20270106`. Day-first and month-first are ambiguous. */
export function parseDay(typed: string): Parsed<string> {
  const text = plain(typed);
  const [, year, month, day] =
    /^(\d{4})[-/. ](\d\d?)[-/. ](\d\d?)$/.exec(text) ?? /^(\d{4})(\d\d)(\d\d)$/.exec(text) ?? [];
  if (!year || !month || !day || Number(year) < 1970) {
    return refuse('Enter the year, the month and then the day, as in 2027-01-31.');
  }
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? accept(`${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`)
    : refuse('That day is not in the calendar.');
}

export function parseNotes(typed: string): Parsed<string> {
  const length = textLength(typed);
  return length <= limits.notesLength
    ? accept(typed)
    : refuse(`Notes can hold ${limits.notesLength} characters. These have ${length}.`);
}
