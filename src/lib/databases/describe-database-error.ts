import { describeCredentialError } from '../credentials/describe-credential-error';
import {
  ConnectTimeoutError,
  NoCertificateError,
  NoDatabaseVariablesError,
  QueryStoppedError,
  RowNotFoundError,
  TunnelError,
} from './errors';

/** Returns undefined for a driver's own text, and for an error of another feature. */
export function describeDatabaseError(error: unknown): string | undefined {
  if (error instanceof ConnectTimeoutError)
    return `The database did not answer within ${error.timeoutSeconds} seconds.`;
  if (error instanceof TunnelError)
    return `SSH tunnel: ${describeCredentialError(error.cause) ?? error.cause.message}`;
  if (error instanceof QueryStoppedError) return 'You stopped the query.';
  if (error instanceof RowNotFoundError) return 'This row no longer exists, or its key has changed.';
  if (error instanceof NoCertificateError) return 'This file holds no certificate in PEM format.';
  if (error instanceof NoDatabaseVariablesError)
    return 'This project has no .env file with DATABASE_URL or DB_CONNECTION.';
  return undefined;
}
