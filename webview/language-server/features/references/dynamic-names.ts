import type { FileAnalysis } from '../../inference/file-analysis';
import { getReceiverType, readMemberAccess } from '../../inference/member-access';
import { getCalledFunctionName, listArguments } from '../../syntax/expressions';
import type { SyntaxNode } from '../../syntax/syntax-node';
import { isMember } from '../../types/declared-types';
import { listObjectTypes } from '../../types/members';
import { type PhpType, UNKNOWN } from '../../types/php-type';
import { resolveVariable } from './code-reference';
import { getSymbolId } from './php-symbol';
import type { SearchTarget } from './search-target';

/** A file that matches may reach a member without spelling its name. */
export const DYNAMIC_MEMBER_PATTERN = /->\s*[{$]|::\s*(\{|\$\w*[({$])|\b(constant|get_object_vars)\s*\(/;

/** Returns the expressions that may reach the target through a name that is computed at run time. */
export function findDynamicUses(analysis: FileAnalysis, target: SearchTarget): SyntaxNode[] {
  const nodes = analysis.file.root.listDescendants();
  if (target.group === 'variable') {
    return nodes
      .filter(readsVariablesByName)
      .filter((node) =>
        resolveVariable(analysis, node, target.name).symbols.some((symbol) =>
          target.ids.has(getSymbolId(symbol)),
        ),
      );
  }

  const { hierarchy } = analysis;
  const ownerNames = target.symbols.filter(isMember).map(({ owner }) => owner.name);
  if (ownerNames.length === 0) return [];
  return nodes.filter((node) =>
    listObjectTypes(getDynamicReceiverType(analysis, node, target)).some(({ className }) =>
      ownerNames.some(
        (ownerName) => hierarchy.isSubtype(className, ownerName) || hierarchy.isSubtype(ownerName, className),
      ),
    ),
  );
}

function readsVariablesByName(node: SyntaxNode): boolean {
  // "${name}" is a `dynamic_variable_name` too, but spells its name.
  const isVariableVariable = node.type === 'dynamic_variable_name' && !/^\$\{\w+[}[]/.test(node.text);
  return isVariableVariable || ['extract', 'get_defined_vars'].includes(getCalledFunctionName(node));
}

function getDynamicReceiverType(analysis: FileAnalysis, node: SyntaxNode, { group }: SearchTarget): PhpType {
  const access = readMemberAccess(node);
  if (access?.group === group && access.name === undefined) return getReceiverType(analysis, access);

  const functionName = getCalledFunctionName(node);
  const argument = functionName === '' ? undefined : listArguments(node)[0]?.value;
  if (group === 'property' && functionName === 'get_object_vars') return analysis.inferType(argument);
  if (group !== 'classConstant' || functionName !== 'constant') return UNKNOWN;
  const classText = /[\w\\]+(?=::)/.exec(argument?.text ?? '')?.[0] ?? 'static';
  return analysis.resolveTypeAt(node, classText);
}
