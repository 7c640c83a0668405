import { boolean, type InferType, object, string, type StringSchema } from 'yup';
import { isValidBranchName, parseRemoteUrl } from '../../protocol/git-names';
import type { Credential } from '../credentials/credential';
import { getTokenHost } from '../credentials/token-host';

/** What the schemas need besides a form's values. */
export interface GitFormContext {
  credentials?: Credential[];
  takenNames?: string[];
}

const INVALID_NAME_MESSAGE = 'Use letters, digits, “-”, “_” and “/”, without spaces.';

const URL_SCHEMA = string()
  .trim()
  .required('Enter the URL of the repository.')
  .test('url', (url, { createError }) => {
    const location = parseRemoteUrl(url);
    if (url !== '' && !location)
      return createError({ message: 'Use https://host/path, ssh://host/path or git@host:path.' });
    const isUnencrypted = location?.protocol === 'http' && getTokenHost(location.url) === undefined;
    return !isUnencrypted || createError({ message: 'Use https://, because http:// is not encrypted.' });
  });

/** '' is "None". */
const CREDENTIAL_ID_SCHEMA = string()
  .defined()
  .test('credential', (credentialId, { createError, options, parent }) => {
    const credential = (options.context as GitFormContext).credentials?.find(({ id }) => id === credentialId);
    const message = credential && findMismatch(credential, (parent as { url: string }).url);
    return !message || createError({ message: () => message });
  });

function findMismatch(credential: Credential, url: string): string | undefined {
  const location = parseRemoteUrl(url);
  if (location?.protocol === 'ssh')
    return credential.kind === 'sshKey' ? undefined : 'An SSH URL needs an SSH key.';
  if (!location || location.login) return undefined;
  if (credential.kind === 'sshKey') return 'An https:// URL takes a token, not an SSH key.';
  return credential.host === location.host
    ? undefined
    : `This token is for ${credential.host}, not ${location.host}.`;
}

function createNameSchema(noun: string): StringSchema<string> {
  return string()
    .trim()
    .required('Enter a name.')
    .test('syntax', INVALID_NAME_MESSAGE, (name) => name === '' || isValidBranchName(name))
    .test(
      'unique',
      `Another ${noun} has this name.`,
      (name, { options }) => !(options.context as GitFormContext).takenNames?.includes(name),
    );
}

export const CLONE_SCHEMA = object({
  url: URL_SCHEMA,
  branch: string()
    .trim()
    .defined()
    .test('syntax', INVALID_NAME_MESSAGE, (name) => name === '' || isValidBranchName(name)),
  credentialId: CREDENTIAL_ID_SCHEMA.when('url', {
    is: (url: string) => parseRemoteUrl(url)?.protocol === 'ssh',
    then: (schema) => schema.required('An SSH URL needs an SSH key.'),
  }),
  isShallow: boolean().defined(),
});

export const REMOTE_SCHEMA = object({
  name: createNameSchema('remote'),
  url: URL_SCHEMA,
  credentialId: CREDENTIAL_ID_SCHEMA,
});

export const BRANCH_SCHEMA = object({ name: createNameSchema('branch') });

export const AUTHOR_SCHEMA = object({
  name: string()
    .trim()
    .required('Enter your name.')
    .matches(/^[^<>]*$/, 'A name cannot contain “<” or “>”.'),
  email: string().trim().required('Enter your email.').email('Enter an email such as name@example.com.'),
});

export type CloneValues = InferType<typeof CLONE_SCHEMA>;
export type RemoteValues = InferType<typeof REMOTE_SCHEMA>;
