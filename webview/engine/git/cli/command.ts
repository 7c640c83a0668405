import type { GitEnvironment } from '../environment';
import type { Repository } from '../repository';
import { type OptionSpellings, parseArguments, type ParsedArguments } from './arguments';
import type { Output } from './output';

export interface CommandContext {
  environment: GitEnvironment;
  cwd: string;
  output: Output;
  /** Opens the repository that contains `cwd`. */
  openRepository: () => Promise<Repository>;
}

/** Absent for success. */
type ExitCode = number | void;

export interface Command {
  usage: string;
  run: (commandArguments: string[], context: CommandContext) => Promise<ExitCode>;
}

const COMMON_OPTIONS = { quiet: '-q --quiet', color: '--color --color=', noColor: '--no-color' };

export function defineCommand<Name extends string>(
  usage: string,
  options: OptionSpellings<Name>,
  run: (parsed: ParsedArguments<Name>, context: CommandContext) => Promise<ExitCode>,
): Command {
  return {
    usage,
    run: (commandArguments, context) => {
      const parsed = parseArguments<Name | keyof typeof COMMON_OPTIONS>(commandArguments, {
        ...options,
        ...COMMON_OPTIONS,
      });
      const colorSetting = parsed.has('noColor') ? 'never' : (parsed.getValue('color') ?? 'auto');
      if (colorSetting !== 'auto') context.output.usesColor = colorSetting !== 'never';
      context.output.isQuiet = parsed.has('quiet');
      return run(parsed, context);
    },
  };
}
