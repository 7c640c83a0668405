import { type InferType, object, string } from 'yup';
import { getTokenHost } from './token-host';

const MAX_LABEL_LENGTH = 64;
/** An RSA key of 16,384 bits is about 12,600 characters. */
export const MAX_PRIVATE_KEY_LENGTH = 32 * 1024;

const LABEL_SCHEMA = string().trim().max(MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer.`);

/** Takes a host name, or a pasted URL. */
function parseHost(text: string): string | undefined {
  return getTokenHost(`https://${text.trim().replace(/^https?:\/\//i, '')}`);
}

export const TOKEN_SCHEMA = object({
  host: string()
    .transform((text: string) => parseHost(text) ?? text.trim())
    .defined()
    .test(
      'host',
      'Enter a host name, such as github.com.',
      (host) => parseHost(host) === host && /^[\w.:[\]-]+$/.test(host),
    ),
  username: string()
    .trim()
    .defined()
    .matches(/^[^:]*$/, 'A user name cannot contain a colon.'),
  token: string().trim().required('Enter the token.'),
  /** The host stands in for an empty label. */
  label: LABEL_SCHEMA.defined(),
});

export const GENERATED_KEY_SCHEMA = object({ label: LABEL_SCHEMA.required('Enter a name.') });

export const IMPORTED_KEY_SCHEMA = GENERATED_KEY_SCHEMA.shape({
  privateKey: string()
    .trim()
    .required('Paste a private key, or choose its file.')
    .max(MAX_PRIVATE_KEY_LENGTH, 'This text is too long to be a private key.'),
  passphrase: string().defined(),
});

export type TokenValues = InferType<typeof TOKEN_SCHEMA>;
export type GeneratedKeyValues = InferType<typeof GENERATED_KEY_SCHEMA>;
export type ImportedKeyValues = InferType<typeof IMPORTED_KEY_SCHEMA>;
