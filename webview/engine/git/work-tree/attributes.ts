import picomatch from 'picomatch/posix';
import { getParentPath } from '../../../../src/protocol/paths';

/** True is "set", false is "unset", and a missing name is "unspecified". */
export type AttributeValues = Record<string, string | boolean | undefined>;

interface AttributeRule {
  matchesPath: (path: string) => boolean;
  values: AttributeValues;
}

export const ATTRIBUTES_FILE_NAME = '.gitattributes';

const BINARY_MACRO_VALUES = { diff: false, merge: false, text: false };
const WILDMATCH_OPTIONS = { dot: true, nobrace: true, noextglob: true, nonegate: true, posix: true };

/** The gitattributes of a work tree. Of the macros, only `binary` is known. */
export class Attributes {
  private readonly rulesByDirectory = new Map<string, AttributeRule[]>();
  private overridingRules: AttributeRule[] | undefined;

  /** `readText` takes a path from the root of the work tree. */
  constructor(private readonly readText: (path: string) => string | undefined) {}

  forgetRules(): void {
    this.rulesByDirectory.clear();
    this.overridingRules = undefined;
  }

  getValues(path: string): AttributeValues {
    this.overridingRules ??= parseRules(this.readText('.git/info/attributes') ?? '', '');
    const values: AttributeValues = {};
    for (const rule of [...this.getRules(getParentPath(path)), ...this.overridingRules]) {
      if (rule.matchesPath(path)) Object.assign(values, rule.values);
    }
    return values;
  }

  /** A later rule overrides an earlier one. */
  private getRules(directory: string): AttributeRule[] {
    let rules = this.rulesByDirectory.get(directory);
    if (!rules) {
      const prefix = directory === '' ? '' : `${directory}/`;
      const inheritedRules = directory === '' ? [] : this.getRules(getParentPath(directory));
      rules = [...inheritedRules, ...parseRules(this.readText(prefix + ATTRIBUTES_FILE_NAME) ?? '', prefix)];
      this.rulesByDirectory.set(directory, rules);
    }
    return rules;
  }
}

function parseRules(text: string, directoryPrefix: string): AttributeRule[] {
  return text.split('\n').flatMap((line) => {
    const [pattern = '', ...settings] = line.trim().split(/\s+/);
    // A pattern that ends with a slash matches no file.
    if (settings.length === 0 || /^(#|!|\[attr\])|\/$/.test(pattern)) return [];
    const glob = pattern.includes('/') ? pattern.replace(/^\//, '') : `**/${pattern}`;
    const matchesGlob = picomatch(glob.replace(/[()|]/g, '\\$&'), WILDMATCH_OPTIONS);
    const matchesPath = (path: string): boolean => matchesGlob(path.slice(directoryPrefix.length));
    return [{ matchesPath, values: Object.fromEntries(settings.flatMap(parseSetting)) }];
  });
}

function parseSetting(setting: string): [name: string, value: AttributeValues[string]][] {
  if (setting === 'binary') return Object.entries(BINARY_MACRO_VALUES);
  if (setting.startsWith('-')) return [[setting.slice(1), false]];
  if (setting.startsWith('!')) return [[setting.slice(1), undefined]];
  const [name = '', value] = setting.split('=');
  return [[name, value ?? true]];
}
