import type { TextSpan } from '../../syntax/syntax-node';
import type { Workspace } from '../../workspace';
import { createNameMatcher } from '../name-matcher';
import type { Candidate, CompletionDetails, CompletionKind } from './candidate';
import { readCaret } from './caret';
import { listCandidates } from './list-candidates';

export interface Completion extends CompletionDetails {
  kind: CompletionKind;
  label: string;
}

export interface CompletionResult {
  /** The typed text that a completion replaces. */
  span: TextSpan;
  /** Whether the argument list of a call is there already. */
  hasArguments: boolean;
  /** The most relevant first. */
  completions: Completion[];
}

const MAX_COMPLETION_COUNT = 100;

export async function completeAt(
  workspace: Workspace,
  path: string,
  text: string,
  offset: number,
): Promise<CompletionResult> {
  const caret = readCaret(workspace.parser, path, text, offset);
  const hasDollarSign = caret.textBefore.endsWith('$');
  const completions = await workspace.analyze(caret.file, (analysis) => {
    const candidates = listCandidates(analysis, caret).filter(
      ({ label }) => !hasDollarSign || label.startsWith('$'),
    );
    return rankCandidates(candidates, caret.prefix).map(({ kind, label, getDetails }) => ({
      kind,
      label,
      ...getDetails?.(),
    }));
  });
  const span = { start: offset - caret.prefix.length - Number(hasDollarSign), end: offset };
  return { span, hasArguments: caret.textAfter.startsWith('('), completions: removeDuplicates(completions) };
}

/** The parts of a union or intersection may share a member. Two global symbols of one name differ in their import. */
function removeDuplicates(completions: Completion[]): Completion[] {
  const keys = completions.map(({ kind, label, insertText = label, importEdit }) =>
    [kind, insertText, importEdit?.newText].join(),
  );
  return completions.filter((_, index) => keys.indexOf(keys[index] ?? '') === index);
}

function rankCandidates(candidates: Candidate[], prefix: string): Candidate[] {
  const matchName = createNameMatcher(prefix);
  return candidates
    .map((candidate) => ({ candidate, quality: matchName(candidate.label.replace('$', '')) }))
    .filter(({ quality }) => quality > 0)
    .sort(
      (first, second) =>
        second.quality - first.quality ||
        second.candidate.relevance - first.candidate.relevance ||
        first.candidate.label.length - second.candidate.label.length,
    )
    .slice(0, MAX_COMPLETION_COUNT)
    .map(({ candidate }) => candidate);
}
