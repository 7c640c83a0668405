import type { Invocation } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { decodeByte } from '../io/text-codec';

const CHARACTER_ESCAPES: Record<string, string> = {
  a: '\x07',
  b: '\b',
  e: '\x1b',
  f: '\f',
  n: '\n',
  r: '\r',
  t: '\t',
  v: '\v',
  '\\': '\\',
};
/** The two differ in octal escapes, which start with a zero in the arguments of `echo -e` and `%b`. */
const ARGUMENT_ESCAPE = /\\(0[0-7]{0,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{1,4}|[abefnrtv\\])/g;
const FORMAT_ESCAPE = /\\([0-7]{1,3}|x[\da-fA-F]{1,2}|u[\da-fA-F]{1,4}|[abefnrtv\\])/g;
/** A directive with its flags, width, precision and conversion, or the text between two directives. */
const FORMAT_TOKEN = /%([-+ 0]*)(\*|\d*)(?:\.(\*|\d*))?l*(.?)|[^%]+/gs;
const RADIX_BY_CONVERSION: Record<string, number> = { o: 8, u: 10, x: 16, X: 16 };
const DEFAULT_FRACTION_DIGITS = 6;

export async function printArguments({ shell, args }: Invocation): Promise<number> {
  const firstOperandIndex = args.findIndex((argument) => !/^-[neE]+$/.test(argument));
  const flagCount = firstOperandIndex < 0 ? args.length : firstOperandIndex;
  const flags = args.slice(0, flagCount).join('');
  const text = args.slice(flagCount).join(' ') + (flags.includes('n') ? '' : '\n');
  await shell.writeOutput(/e[^E]*$/.test(flags) ? expandEscapes(text, ARGUMENT_ESCAPE) : text);
  return 0;
}

/** The format repeats until it has used every argument. */
export async function printFormatted({ shell, args }: Invocation): Promise<number> {
  const [format, ...values] = args[0] === '--' ? args.slice(1) : args;
  if (format === undefined || format === '-v')
    throw new CommandError('usage: printf format [arguments]', USAGE_EXIT_CODE);

  let usedValueCount = 0;
  const takeValue = (): string => values[usedValueCount++] ?? '';
  const takeNumber = (text: string): number => Number(text === '*' ? takeValue() : text);
  let output = '';
  do {
    for (const [token, flags = '', width = '', precision, conversion] of format.matchAll(FORMAT_TOKEN)) {
      if (conversion === undefined || conversion === '%') {
        output += conversion ?? expandEscapes(token, FORMAT_ESCAPE);
        continue;
      }
      const minLength = takeNumber(width);
      const digitCount = precision === undefined ? undefined : takeNumber(precision);
      output += padValue(convertValue(takeValue(), conversion, digitCount), flags, minLength, conversion);
    }
  } while (usedValueCount > 0 && usedValueCount < values.length);
  await shell.writeOutput(output);
  return 0;
}

function expandEscapes(text: string, escapePattern: RegExp): string {
  return text.replace(escapePattern, (_escape, code: string) => {
    if (code.startsWith('u')) return String.fromCharCode(parseInt(code.slice(1), 16));
    if (code.startsWith('x')) return decodeByte(parseInt(code.slice(1), 16));
    return CHARACTER_ESCAPES[code] ?? decodeByte(parseInt(code, 8) & 0xff);
  });
}

function convertValue(value: string, conversion: string, precision: number | undefined): string {
  switch (conversion) {
    case 's':
      return value.slice(0, precision);
    case 'b':
      return expandEscapes(value, ARGUMENT_ESCAPE).slice(0, precision);
    case 'c':
      return value.charAt(0);
    case 'q':
      return value.replace(/[^\w@%+=:./\n-]/gu, '\\$&').replaceAll('\n', "$'\\n'") || "''";
    case 'd':
    case 'i':
      return String(parseBigInteger(value)).replace(/\d+/, (digits) => digits.padStart(precision ?? 0, '0'));
    case 'f':
      if (Number.isNaN(Number(value))) throw new CommandError(`${value}: invalid number`);
      return Number(value).toFixed(precision ?? DEFAULT_FRACTION_DIGITS);
    default: {
      const radix = RADIX_BY_CONVERSION[conversion];
      if (!radix) throw new CommandError(`%${conversion}: invalid format character`);
      const digits = BigInt.asUintN(64, parseBigInteger(value))
        .toString(radix)
        .padStart(precision ?? 0, '0');
      return conversion === 'X' ? digits.toUpperCase() : digits;
    }
  }
}

function padValue(text: string, flags: string, minLength: number, conversion: string): string {
  const isNumeric = !'sbcq'.includes(conversion);
  const signedText = isNumeric && !text.startsWith('-') ? (/[+ ]/.exec(flags)?.[0] ?? '') + text : text;
  if (flags.includes('-') || minLength < 0) return signedText.padEnd(Math.abs(minLength));
  if (!isNumeric || !flags.includes('0')) return signedText.padStart(minLength);
  return signedText.replace(/(?=\w)/, '0'.repeat(Math.max(0, minLength - signedText.length)));
}

function parseBigInteger(text: string): bigint {
  if (/^['"]/.test(text)) return BigInt(text.codePointAt(1) ?? 0);
  if (/^0[0-7]+$/.test(text)) return BigInt(`0o${text}`);
  if (!/^\s*([-+]?\d+|0x[\da-f]+|)$/i.test(text)) throw new CommandError(`${text}: invalid number`);
  return BigInt(text);
}
