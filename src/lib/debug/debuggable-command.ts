import { findScriptIndex, removeSystemDirectory } from '../../protocol/commands';
import { getBaseName } from '../../protocol/paths';

/** With any other option, such as -l, -r or -S, PHP does not simply run the script. */
const NEUTRAL_OPTION_PATTERN = /^(-[cd].*|-[fnq]|[^-].*)$/s;
const NEVER_DEBUGGED_NAMES = [
  'composer',
  'php-cs-fixer',
  'phpcbf',
  'phpcs',
  'phpstan',
  'pint',
  'psalm',
  'rector',
];

/** Whether `command` runs a PHP script of the user's. Lint, Composer and analysers never load Xdebug. */
export function isDebuggableCommand([commandName = '', ...phpArguments]: string[]): boolean {
  const scriptIndex = findScriptIndex(phpArguments);
  const script = phpArguments[scriptIndex];
  return (
    removeSystemDirectory(commandName) === 'php' &&
    script !== undefined &&
    phpArguments.slice(0, scriptIndex).every((option) => NEUTRAL_OPTION_PATTERN.test(option)) &&
    !NEVER_DEBUGGED_NAMES.includes(getBaseName(script).replace(/\.phar$/, ''))
  );
}
