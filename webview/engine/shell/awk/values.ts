/** Input that looks like a number. It compares as a number, and prints as it was read. */
interface NumericText {
  text: string;
  number: number;
}

export type Value = number | string | NumericText;

export const UNSET_VALUE: Value = { text: '', number: 0 };

const NUMBER_PREFIX = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*/i;
const SIGNIFICANT_DIGIT_COUNT = 6;
const MIN_PLAIN_EXPONENT = -4;

export function parseInputValue(text: string): Value {
  return NUMBER_PREFIX.exec(text)?.[0] === text ? { text, number: Number(text) } : text;
}

export function toNumber(value: Value): number {
  if (typeof value === 'string') return Number(NUMBER_PREFIX.exec(value)?.[0] ?? 0);
  return typeof value === 'number' ? value : value.number;
}

export function toText(value: Value): string {
  if (typeof value === 'number') return formatNumber(value);
  return typeof value === 'string' ? value : value.text;
}

export function toBoolean(value: Value): boolean {
  return typeof value === 'string' ? value !== '' : toNumber(value) !== 0;
}

/** Returns a number with the sign of `left` minus `right`. */
export function compareValues(left: Value, right: Value): number {
  if (typeof left !== 'string' && typeof right !== 'string') return toNumber(left) - toNumber(right);
  const [leftText, rightText] = [toText(left), toText(right)];
  return Number(leftText > rightText) - Number(leftText < rightText);
}

/** An integer keeps all of its digits. Any other number has the format `%.6g`. */
function formatNumber(number: number): string {
  if (Number.isInteger(number) || !Number.isFinite(number)) return String(number);
  const roundedText = number.toExponential(SIGNIFICANT_DIGIT_COUNT - 1);
  const [mantissa, exponent = ''] = roundedText.split('e');
  const isPlain = Number(exponent) >= MIN_PLAIN_EXPONENT && Number(exponent) < SIGNIFICANT_DIGIT_COUNT;
  if (isPlain) return String(Number(roundedText));
  return `${Number(mantissa)}e${exponent.charAt(0)}${exponent.slice(1).padStart(2, '0')}`;
}
