import type { Redirect, Redirection } from 'unbash';
import { STDERR_HANDLE, STDIN_HANDLE, STDOUT_HANDLE } from '../../../../src/protocol/engine';
import { CommandError, UnsupportedSyntaxError } from '../errors';
import { expandHereDocument, expandToFields, expandToText } from '../expansion/words';
import { openStream } from '../io/open-stream';
import { createBytesInput, type Stream } from '../io/streams';
import { encodeText } from '../io/text-codec';
import type { Shell } from '../shell';

/** An undefined stream is a closed descriptor. */
type DescriptorChanges = Map<number, Stream | undefined>;

export async function withRedirections(
  shell: Shell,
  redirections: readonly Redirection[],
  runBody: () => Promise<number>,
): Promise<number> {
  const previousStreams: DescriptorChanges = new Map();
  try {
    await applyRedirections(shell, redirections, previousStreams);
    return await runBody();
  } catch (error) {
    return await shell.reportFailure('sh', error);
  } finally {
    for (const [descriptor, stream] of previousStreams) setDescriptor(shell, descriptor, stream);
  }
}

/** Records the streams that it replaces in `previousStreams`, also when a later redirection fails. */
export async function applyRedirections(
  shell: Shell,
  redirections: readonly Redirection[],
  previousStreams: DescriptorChanges = new Map(),
): Promise<void> {
  for (const redirection of redirections) {
    for (const [descriptor, stream] of await openRedirection(shell, redirection)) {
      if (!previousStreams.has(descriptor))
        previousStreams.set(descriptor, shell.descriptors.get(descriptor));
      setDescriptor(shell, descriptor, stream);
    }
  }
}

function setDescriptor({ descriptors }: Shell, descriptor: number, stream: Stream | undefined): void {
  if (stream) descriptors.set(descriptor, stream);
  else descriptors.delete(descriptor);
}

async function openRedirection(shell: Shell, redirection: Redirection): Promise<DescriptorChanges> {
  if (redirection.descriptor?.type === 'FileDescriptorVariable') {
    throw new UnsupportedSyntaxError(`{${redirection.descriptor.name}}${redirection.operator}`);
  }
  const descriptor =
    redirection.descriptor?.value ?? (redirection.operator.startsWith('<') ? STDIN_HANDLE : STDOUT_HANDLE);
  if (redirection.type === 'Redirect') return openTarget(shell, descriptor, redirection);

  const text =
    redirection.type === 'HereDoc'
      ? await expandHereDocument(shell, redirection)
      : `${redirection.target ? await expandToText(shell, redirection.target) : ''}\n`;
  return new Map([[descriptor, { input: createBytesInput(encodeText(text)) }]]);
}

async function openTarget(
  shell: Shell,
  descriptor: number,
  { operator, target }: Redirect,
): Promise<DescriptorChanges> {
  if (operator === '<>') throw new UnsupportedSyntaxError(operator);
  const [name, ...otherNames] = await expandToFields(shell, target ? [target] : []);
  if (name === undefined || otherNames.length > 0)
    throw new CommandError(`${target?.text}: ambiguous redirect`);

  if (operator.endsWith('&') && name === '-') return new Map([[descriptor, undefined]]);
  if (operator === '<&' || (operator === '>&' && /^\d+$/.test(name))) {
    const stream = shell.descriptors.get(Number(name));
    if (!stream) throw new CommandError(`${name}: Bad file descriptor`);
    return new Map([[descriptor, stream]]);
  }

  const writeMode = operator.endsWith('>>') ? 'append' : 'truncate';
  const stream = openStream(shell, name, operator === '<' ? 'read' : writeMode);
  const descriptors = operator.includes('&') ? [STDOUT_HANDLE, STDERR_HANDLE] : [descriptor];
  return new Map(descriptors.map((redirectedDescriptor) => [redirectedDescriptor, stream]));
}
