import type { GitAuthor } from '../../../../src/protocol/git';
import { GitError, isGitError } from '../../../../src/protocol/git-error';
import { acceptUrl } from '../operations/remotes';
import { type ConfigValues, normalizeConfigKey } from '../storage/config';
import { runTransaction } from '../transaction';
import { getAllOperands } from './arguments';
import { type CommandContext, defineCommand } from './command';

/** The global config is the author in Settings. */
const AUTHOR_FIELDS_BY_KEY = new Map<string, keyof GitAuthor>([
  ['user.name', 'name'],
  ['user.email', 'email'],
]);

export const configCommand = defineCommand(
  'config [--global | --local] (<key> [<value>] | --unset <key> | --list)',
  { global: '--global', local: '--local', get: '--get', unset: '--unset', list: '-l --list' },
  async (parsed, context) => {
    const scope = (['global', 'local'] as const).find(parsed.has);
    if (parsed.has('list'))
      return context.output.writeLines(
        [...(await readValues(context, scope))].map((entry) => entry.join('=')),
      );

    const [keyText = '', newValue] = getAllOperands(
      parsed,
      1,
      parsed.has('get') || parsed.has('unset') ? 1 : 2,
    );
    const key = normalizeConfigKey(keyText);
    if (newValue !== undefined || parsed.has('unset'))
      return scope === 'global'
        ? writeGlobalValue(context, key, newValue)
        : writeLocalValue(context, key, newValue);

    const value = (await readValues(context, scope)).get(key);
    return value === undefined ? 1 : context.output.writeLines([value]);
  },
);

async function readValues(
  { environment, openRepository }: CommandContext,
  scope?: 'global' | 'local',
): Promise<ConfigValues> {
  if (scope === 'local') return (await openRepository()).config;
  const author = await environment.app.getAuthor();
  const globalValues = [...AUTHOR_FIELDS_BY_KEY]
    .map(([key, field]): [string, string] => [key, author[field]])
    .filter(([, value]) => value !== '');
  try {
    return new Map([...globalValues, ...(scope === 'global' ? [] : (await openRepository()).config)]);
  } catch (error) {
    if (!isGitError(error, 'notARepository')) throw error;
    return new Map(globalValues);
  }
}

async function writeGlobalValue(
  { environment: { app } }: CommandContext,
  key: string,
  value: string = '',
): Promise<void> {
  const field = AUTHOR_FIELDS_BY_KEY.get(key);
  if (!field)
    throw new GitError('Only user.name and user.email are global in Howdah. Set this key without --global.');
  await app.setAuthor({ ...(await app.getAuthor()), [field]: value });
}

async function writeLocalValue(
  { environment, openRepository }: CommandContext,
  key: string,
  value?: string,
): Promise<void> {
  const repository = await openRepository();
  const isUrl = value !== undefined && /^remote\..+\.(push)?url$/.test(key);
  const storedValue = isUrl ? (await acceptUrl(environment, value)).url : value;
  await runTransaction(repository, () => ({ config: { values: { [key]: storedValue ?? null } } }));
}
