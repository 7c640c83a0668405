import type { SignatureHelp } from 'vscode-languageserver-types';
import { CONSTRUCTOR_NAME } from '../declarations/declaration';
import { getShortName } from '../declarations/name-scope';
import { findParameterIndex, resolveCallees } from '../inference/calls';
import type { FileAnalysis } from '../inference/file-analysis';
import { listArguments } from '../syntax/expressions';
import type { SyntaxNode } from '../syntax/syntax-node';
import { getDeclaration, isMember } from '../types/declared-types';
import type { Workspace } from '../workspace';
import { readCaret } from './completion/caret';
import { getDocumentation, getParameterDescription } from './documentation';
import { formatDeclaredType, formatParameters } from './signatures';

/** The body of a closure is no longer about the call that receives the closure. */
const ARGUMENT_BOUNDARY_TYPES = new Set(['arguments', 'compound_statement', 'declaration_list']);

export async function getSignatureHelp(
  workspace: Workspace,
  path: string,
  text: string,
  offset: number,
): Promise<SignatureHelp | undefined> {
  const { file, node } = readCaret(workspace.parser, path, text, offset);
  const boundary = node.findAncestor(ARGUMENT_BOUNDARY_TYPES);
  const call = boundary?.type === 'arguments' ? boundary.parent : undefined;
  return call && workspace.analyze(file, (analysis) => describeCall(analysis, call, offset));
}

function describeCall(analysis: FileAnalysis, call: SyntaxNode, offset: number): SignatureHelp | undefined {
  const { hierarchy } = analysis;
  const [callable] = resolveCallees(analysis, call).callables;
  if (!callable) return undefined;

  const isConstructor = isMember(callable) && callable.name === CONSTRUCTOR_NAME;
  const name = getShortName(isConstructor ? callable.receiver.className : callable.name);
  const labels = formatParameters(hierarchy, callable);
  const returnType = formatDeclaredType(hierarchy, callable);
  const getLabelOffsets = (index: number): [start: number, end: number] => {
    const end = `${name}(${labels.slice(0, index + 1).join(', ')}`.length;
    return [end - (labels[index]?.length ?? 0), end];
  };
  const signature = {
    label: `${name}(${labels.join(', ')})${returnType ? `: ${returnType}` : ''}`,
    documentation: getDocumentation(hierarchy, callable).description,
    parameters: getDeclaration(callable).parameters?.map((parameter, index) => ({
      label: getLabelOffsets(index),
      documentation: getParameterDescription(hierarchy, callable, parameter.name),
    })),
  };
  const startedArguments = listArguments(call).filter(({ node }) => node.start <= offset);
  const parameterIndex = findParameterIndex(
    callable,
    startedArguments.at(-1)?.name,
    Math.max(0, startedArguments.length - 1),
  );
  return {
    signatures: [signature],
    activeSignature: 0,
    activeParameter: parameterIndex < 0 ? null : parameterIndex,
  };
}
