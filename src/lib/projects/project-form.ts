import { object, type ObjectSchema, string, type StringSchema } from 'yup';
import { TEMPLATE_NAMES, type TemplateName } from './project-templates';

const MAX_NAME_LENGTH = 64;
const FALLBACK_NAME = 'Project';

export interface NewProjectValues {
  name: string;
  runtimeVersion: string;
  templateName: TemplateName;
}

export function createNameSchema(takenNames: string[]): StringSchema<string> {
  return string()
    .transform((name: string) => name.trim().normalize('NFC'))
    .required('Enter a name.')
    .test(
      'length',
      `Use ${MAX_NAME_LENGTH} characters or fewer.`,
      (name) => [...name].length <= MAX_NAME_LENGTH,
    )
    .notOneOf(takenNames, 'Another project has this name.');
}

export function createNewProjectSchema(
  takenNames: string[],
  installedVersions: string[],
): ObjectSchema<NewProjectValues> {
  return object({
    name: createNameSchema(takenNames),
    runtimeVersion: string().required().oneOf(installedVersions, 'Choose an installed PHP version.'),
    templateName: string().oneOf(TEMPLATE_NAMES).default('blank'),
  });
}

/** Makes a valid name of `text`: the first of "text", "text 2", "text 3" and so on that is free, shortened to fit. */
export function findFreeName(text: string, takenNames: string[]): string {
  const characters = [...(text.trim().normalize('NFC') || FALLBACK_NAME)];
  for (let number = 1; ; number++) {
    const suffix = number === 1 ? '' : ` ${number}`;
    const stem = characters.slice(0, MAX_NAME_LENGTH - suffix.length).join('');
    const candidate = stem.trimEnd() + suffix;
    if (!takenNames.includes(candidate)) return candidate;
  }
}
