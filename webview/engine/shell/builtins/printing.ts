import type { Invocation } from '../command';
import { CommandError, USAGE_EXIT_CODE } from '../errors';
import { expandEscapes } from '../io/escapes';

/** A directive with its flags, width, precision and conversion, or the text between two directives. */
const FORMAT_TOKEN = /%([-+ 0]*)(\*|\d*)(?:\.(\*|\d*))?l*(.?)|[^%]+/gs;
const RADIX_BY_CONVERSION: Record<string, number> = { o: 8, u: 10, x: 16, X: 16 };
const DEFAULT_FRACTION_DIGITS = 6;

export async function printArguments({ shell, args }: Invocation): Promise<number> {
  const firstOperandIndex = args.findIndex((argument) => !/^-[neE]+$/.test(argument));
  const flagCount = firstOperandIndex < 0 ? args.length : firstOperandIndex;
  const flags = args.slice(0, flagCount).join('');
  const text = args.slice(flagCount).join(' ') + (flags.includes('n') ? '' : '\n');
  await shell.writeOutput(/e[^E]*$/.test(flags) ? expandEscapes(text, 'argument') : text);
  return 0;
}

/** The format repeats until it has used every argument. */
export async function printFormatted({ shell, args }: Invocation): Promise<number> {
  const [format, ...values] = args[0] === '--' ? args.slice(1) : args;
  if (format === undefined || format === '-v')
    throw new CommandError('usage: printf format [arguments]', USAGE_EXIT_CODE);

  let usedValueCount = 0;
  const takeValue = (): string => values[usedValueCount++] ?? '';
  let output = '';
  do {
    output += applyFormat(format, takeValue, (text) => expandEscapes(text, 'string'));
  } while (usedValueCount > 0 && usedValueCount < values.length);
  await shell.writeOutput(output);
  return 0;
}

/** `takeValue` returns the next argument for a conversion such as `d`. `expandText` gets the text between directives. */
export function applyFormat(
  format: string,
  takeValue: (conversion: string) => string,
  expandText = (text: string): string => text,
): string {
  const takeNumber = (text: string): number => Number(text === '*' ? takeValue('d') : text);
  let output = '';
  for (const [token, flags = '', width = '', precision, conversion] of format.matchAll(FORMAT_TOKEN)) {
    if (conversion === undefined || conversion === '%') {
      output += conversion ?? expandText(token);
      continue;
    }
    const minLength = takeNumber(width);
    const digitCount = precision === undefined ? undefined : takeNumber(precision);
    output += padValue(
      convertValue(takeValue(conversion), conversion, digitCount),
      flags,
      minLength,
      conversion,
    );
  }
  return output;
}

function convertValue(value: string, conversion: string, precision: number | undefined): string {
  switch (conversion) {
    case 's':
      return value.slice(0, precision);
    case 'b':
      return expandEscapes(value, 'argument').slice(0, precision);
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
