import { isArchiveError } from '../../protocol/archive';
import type { CrashCause, EngineFailure } from '../../protocol/engine';
import { FileError, type FileErrorCode } from '../../protocol/files';
import { toProjectPath } from '../../protocol/paths';
import { describeCredentialError } from '../credentials/describe-credential-error';
import { NewerDatabaseError } from '../database/app-database';
import { describeDatabaseError } from '../databases/describe-database-error';
import { describeEditorError } from '../editor/describe-editor-error';
import {
  EngineTerminatedError,
  EngineUnavailableError,
  ProcessCrashError,
  ProcessLimitError,
  RuntimeMissingError,
} from '../engine/errors';
import { WriteFailedError } from '../files/errors';
import { describeLanguageError } from '../language/describe-language-error';
import { LintFailedError } from '../problems/php-lint';
import { describeArchiveError } from '../projects/describe-archive-error';
import { describeDownloadError, DownloadError } from '../runtimes/download-error';
import { describeServerError } from '../server/describe-server-error';
import { isFullDiskError } from './full-disk';
import { toError } from './to-error';

const FILE_ERROR_PREDICATES: Record<FileErrorCode, string> = {
  EACCES: 'is outside the project',
  EEXIST: 'already exists',
  EFBIG: 'is too large to open',
  EINVAL: 'cannot be used there',
  EISDIR: 'is a folder',
  ELOOP: 'is a link that leads in a circle',
  ENAMETOOLONG: 'has a name that is too long',
  ENOENT: 'does not exist',
  ENOTDIR: 'is not in a folder',
  ENOTEMPTY: 'is not empty',
  ESTALE: 'was moved or deleted',
};

const CRASH_MESSAGES: Record<CrashCause, string> = {
  outOfMemory: 'PHP ran out of memory.',
  stackOverflow: 'PHP ran out of stack space. Look for endless recursion.',
  trap: 'PHP crashed.',
};

const ENGINE_FAILURE_MESSAGES: Record<EngineFailure, string> = {
  webAssemblyDisabled:
    'Lockdown Mode stops PHP from running. You can still edit. To run code, exclude Howdah in Settings › Privacy & Security › Lockdown Mode.',
  loadFailed: 'PHP could not start. You can still edit.',
};

/** Each returns undefined for an error that is not its feature's. */
const FEATURE_DESCRIBERS = [
  describeCredentialError,
  describeDatabaseError,
  describeEditorError,
  describeLanguageError,
  describeServerError,
];

/** The one place where an error becomes the user's words. */
export function describeError(error: unknown): string {
  const featureMessage = FEATURE_DESCRIBERS.map((describeFeatureError) => describeFeatureError(error)).find(
    Boolean,
  );
  if (featureMessage) return featureMessage;
  if (error instanceof FileError) return `${quotePath(error.path)} ${FILE_ERROR_PREDICATES[error.code]}.`;
  if (error instanceof WriteFailedError)
    return `Could not save ${quotePath(error.path)}. ${describeError(error.cause)}`;
  if (error instanceof LintFailedError) return `The syntax check did not run. ${describeError(error.cause)}`;
  if (isArchiveError(error)) return describeArchiveError(error);
  if (error instanceof DownloadError) return describeDownloadError(error);
  if (error instanceof RuntimeMissingError) return `PHP ${error.version} is not installed.`;
  if (error instanceof ProcessLimitError)
    return `No more than ${error.maxProcessCount} processes can run at once.`;
  if (error instanceof ProcessCrashError) return CRASH_MESSAGES[error.crashCause];
  if (error instanceof EngineUnavailableError) return ENGINE_FAILURE_MESSAGES[error.failure];
  if (error instanceof EngineTerminatedError) {
    return 'The system closed PHP, probably to free memory. PHP has restarted, and your edits are safe.';
  }

  if (error instanceof NewerDatabaseError)
    return 'A newer version of Howdah has stored them. Update the app to open them.';
  if (isFullDiskError(error)) return 'This device has no free storage. Free some space and try again.';
  return toError(error).message;
}

function quotePath(volumePath: string): string {
  return `“${toProjectPath(volumePath) || volumePath}”`;
}
