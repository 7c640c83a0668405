import { type Invocation, printLines } from '../command';
import { parseArguments } from '../options';

/** By option of `uname`. The system is Linux because PHP's `PHP_OS` is. */
const SYSTEM_NAMES = { s: 'Linux', n: 'localhost', r: '1.0', m: 'wasm32' };

export function printSystemName({ shell, args }: Invocation): Promise<number> {
  const { options } = parseArguments(args.length > 0 ? args : ['-s'], 'a s n r m');
  const names = Object.entries(SYSTEM_NAMES).flatMap(([option, name]) =>
    options.has(option) || options.has('a') ? name : [],
  );
  return printLines(shell, [names.join(' ')]);
}

export async function printEnvironment({ shell, args: names }: Invocation): Promise<number> {
  const environment = new Map(Object.entries(shell.getEnvironment()));
  if (names.length === 0)
    return printLines(
      shell,
      [...environment].map(([name, value]) => `${name}=${value}`),
    );
  const values = names.flatMap((name) => environment.get(name) ?? []);
  await printLines(shell, values);
  return values.length === names.length ? 0 : 1;
}
