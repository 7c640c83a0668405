export const MIN_PORT = 1024;
export const MAX_PORT = 65535;
export const DEFAULT_PORT = 8080;

/** What `php -S` is given. The paths are as they were typed. */
export interface ServerArguments {
  address: string;
  documentRoot: string;
  routerScript?: string;
  iniLines: string[];
}

const OPTION_NAMES: Record<string, string> = {
  '--server': '-S',
  '--docroot': '-t',
  '--define': '-d',
  '--php-ini': '-c',
};
const OPTIONS_WITH_VALUE = Object.values(OPTION_NAMES);
const IGNORED_FLAGS = ['-n', '-q'];

/** Returns undefined unless `command` starts PHP's web server. */
export function parseServerCommand([commandName = '', ...commandArguments]: string[]):
  ServerArguments | undefined {
  if (!/^((\/usr)?\/bin\/)?php$/.test(commandName)) return undefined;

  const options: [name: string, value: string][] = [];
  const remaining = commandArguments.filter((argument) => !IGNORED_FLAGS.includes(argument));
  while (remaining[0]?.startsWith('-')) {
    const [, name = '', attachedValue = ''] = /^(--[^=]+|-.)=?(.*)$/s.exec(remaining.shift() ?? '') ?? [];
    const shortName = OPTION_NAMES[name] ?? name;
    if (!OPTIONS_WITH_VALUE.includes(shortName)) return undefined;
    options.push([shortName, attachedValue || (remaining.shift() ?? '')]);
  }

  const { '-S': address, '-t': documentRoot = '.' } = Object.fromEntries(options);
  const iniLines = options.flatMap(([name, value]) => (name === '-d' ? [value] : []));
  return address === undefined ? undefined : { address, documentRoot, routerScript: remaining[0], iniLines };
}
