import type { PhpSymbolKind } from '../../../../src/protocol/language';
import type { Declaration } from '../../declarations/declaration';
import { getSummary } from '../../phpdoc/doc-text';
import type { TextReplacement } from '../../syntax/syntax-node';
import type { ClassHierarchy } from '../../types/class-hierarchy';
import { getDeclaration, type TypedSymbol } from '../../types/declared-types';
import { getDocumentation } from '../documentation';
import { formatDeclaredType } from '../signatures';

export type CompletionKind = PhpSymbolKind | 'keyword';

export interface CompletionDetails {
  /** The type, or the namespace of a class. */
  detail?: string;
  summary?: string;
  /** Defaults to the label. */
  insertText?: string;
  /** Present for a function or method. */
  parameterCount?: number;
  importEdit?: TextReplacement;
  isDeprecated?: boolean;
}

export interface Candidate {
  kind: CompletionKind;
  label: string;
  /** Orders the candidates that match what is typed equally well. Higher comes first. */
  relevance: number;
  /** Called only for the candidates that are shown. */
  getDetails?: () => CompletionDetails;
}

export function listKeywordCandidates(keywords: string[], relevance: number): Candidate[] {
  return keywords.map((label) => ({ kind: 'keyword', label, relevance }));
}

export function isDeprecated({ doc }: Declaration): boolean {
  return doc?.includes('@deprecated') ?? false;
}

export function getSymbolDetails(hierarchy: ClassHierarchy, symbol: TypedSymbol): CompletionDetails {
  const declaration = getDeclaration(symbol);
  return {
    detail: formatDeclaredType(hierarchy, symbol) ?? declaration.value,
    summary: getSummary(getDocumentation(hierarchy, symbol).description),
    parameterCount: declaration.parameters?.length,
    isDeprecated: isDeprecated(declaration),
  };
}
