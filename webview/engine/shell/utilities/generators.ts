import { type Invocation, requireOperands } from '../command';
import { CommandError } from '../errors';
import { encodeText } from '../io/text-codec';
import { parseArguments } from '../options';

const BATCH_LENGTH = 8 * 1024;

export async function repeatLine({ shell, args }: Invocation): Promise<never> {
  const line = `${args.length > 0 ? args.join(' ') : 'y'}\n`;
  const batch = encodeText(line.repeat(Math.ceil(BATCH_LENGTH / line.length)));
  for (;;) await shell.writeOutput(batch);
}

export async function printSequence({ shell, args }: Invocation): Promise<number> {
  // The space keeps a negative number from being taken for an option.
  const { options, operands } = parseArguments(
    args.map((argument) => argument.replace(/^-\d/, ' $&')),
    's= w',
  );
  const numbers = requireOperands(operands).map(Number);
  const last = numbers.pop() ?? NaN;
  const [first = 1, step = 1] = numbers;
  if (Number.isNaN(first + step + last) || step === 0)
    throw new CommandError('usage: seq [first [step]] last');

  const fractionLengths = operands.slice(0, -1).map((operand) => operand.split('.')[1]?.length ?? 0);
  const formatNumber = (number: number): string => number.toFixed(Math.max(0, ...fractionLengths));
  const width = options.has('w') ? Math.max(formatNumber(first).length, formatNumber(last).length) : 0;
  const separator = options.get('s')?.at(-1) ?? '\n';
  // Rounding keeps a step such as 0.1 from falling just short of `last`.
  const lastIndex = Math.floor(Number(((last - first) / step).toFixed(9)));

  let batch = '';
  for (let index = 0; index <= lastIndex; index++) {
    batch +=
      formatNumber(first + index * step).padStart(width, '0') + (index === lastIndex ? '\n' : separator);
    if (batch.length < BATCH_LENGTH && index < lastIndex) continue;
    await shell.writeOutput(batch);
    batch = '';
  }
  return 0;
}
