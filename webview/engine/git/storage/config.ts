import { GitConfigManager } from 'isomorphic-git/managers';
import { GitError } from '../../../../src/protocol/git-error';

/** The last value of each key. Section and variable names are in lower case. */
export type ConfigValues = ReadonlyMap<string, string>;

export interface ConfigChanges {
  /** Null removes the key. */
  values?: Record<string, string | null>;
  removedSection?: [section: string, subsection: string];
}

interface ParsedLine {
  path: string;
  name: string | null;
  value: string | null;
}

const KEY_PATTERN = /^([a-z][a-z\d-]*)(\.[^"\\\n]+)?(\.[a-z][a-z\d-]*)$/i;

export function normalizeConfigKey(key: string): string {
  const [, section, subsection = '', variable] = KEY_PATTERN.exec(key) ?? [];
  if (!section || !variable) throw new GitError(`“${key}” is not a valid config key.`);
  return section.toLowerCase() + subsection + variable.toLowerCase();
}

export function isFalseValue(value: string | undefined): boolean {
  return /^(false|no|off|0)$/i.test(value ?? '');
}

/** isomorphic-git reads the config from a file system, of which it uses only `read`. */
function openConfig(text: string): ReturnType<typeof GitConfigManager.get> {
  return GitConfigManager.get({ fs: { read: async () => text }, gitdir: '' });
}

export async function parseConfig(text: string): Promise<ConfigValues> {
  const lines = (await openConfig(text)).parsedConfig as ParsedLine[];
  return new Map(lines.filter(({ name }) => name !== null).map(({ path, value }) => [path, value ?? 'true']));
}

/** Returns `text` with `changes`, and with its comments and layout kept. */
export async function editConfig(
  text: string,
  { values = {}, removedSection }: ConfigChanges,
): Promise<string> {
  const config = await openConfig(text.trimEnd());
  if (removedSection) await config.deleteSection(...removedSection);
  for (const [key, value] of Object.entries(values)) await config.set(normalizeConfigKey(key), value);
  return `${config.toString() as string}\n`;
}
