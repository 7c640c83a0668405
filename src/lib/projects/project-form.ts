import { object, type ObjectSchema, string, type StringSchema } from 'yup';

const MAX_NAME_LENGTH = 64;

export interface NewProjectValues {
  name: string;
  runtimeVersion: string;
}

function createNameSchema(takenNames: string[]): StringSchema<string> {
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
  });
}

/** Returns `name`, or the first of "name 2", "name 3" and so on that is free. */
export function findFreeName(name: string, takenNames: string[]): string {
  let candidate = name;
  for (let suffix = 2; takenNames.includes(candidate); suffix++) candidate = `${name} ${suffix}`;
  return candidate;
}
