import { boolean, object, type ObjectSchema, string } from 'yup';

export interface PackageValues {
  name: string;
  /** When empty, Composer picks the newest version that fits. */
  constraint: string;
  isDev: boolean;
}

/** The rule of Composer's schema. No match starts with a dash, so a name is never taken for an option. */
const PACKAGE_NAME = /[a-z0-9]+([_.-][a-z0-9]+)*\/[a-z0-9]+(([_.]|--?)[a-z0-9]+)*/;
const PLATFORM_PACKAGE_NAME = /php|ext-[a-z0-9_-]+/;
const NAME_PATTERN = new RegExp(`^(${PACKAGE_NAME.source}|${PLATFORM_PACKAGE_NAME.source})$`);
const CONSTRAINT_PATTERN = /^[\w*^~<>=!@][\w*^~<>=!@.,|#/+ -]*$/;

export const PACKAGE_SCHEMA: ObjectSchema<PackageValues> = object({
  name: string().trim().lowercase().required('Enter a package name.').matches(NAME_PATTERN, {
    message: 'Use the form vendor/package, such as monolog/monolog.',
    excludeEmptyString: true,
  }),
  constraint: string().trim().defined().matches(CONSTRAINT_PATTERN, {
    message: 'Enter a version such as ^3.0, or leave this empty.',
    excludeEmptyString: true,
  }),
  isDev: boolean().required(),
});

export function getRequireArguments({ name, constraint, isDev }: PackageValues): string[] {
  return ['require', ...(isDev ? ['--dev'] : []), constraint === '' ? name : `${name}:${constraint}`];
}
