import { FileError, type FileErrorCode } from './files';

/** A birpc message. `e` holds the error of a failed call. */
interface CallMessage {
  e?: unknown;
}

/**
 * The birpc options of both ends of a JSON channel. An error keeps its name, message and own properties, so the
 * receiver tells errors apart by `name`. A `FileError` also keeps its class.
 */
export const REMOTE_CALL_OPTIONS = {
  timeout: -1,
  serialize: (message: CallMessage): CallMessage =>
    message.e instanceof Error
      ? { ...message, e: { ...message.e, name: message.e.name, message: message.e.message } }
      : message,
  deserialize: (message: CallMessage): CallMessage =>
    message.e instanceof Object ? { ...message, e: reviveError(message.e) } : message,
};

function reviveError(fields: { name?: string; code?: FileErrorCode; path?: string }): Error {
  const { name, code, path = '' } = fields;
  return name === 'FileError' && code ? new FileError(code, path) : Object.assign(new Error(), fields);
}
