import {
  findParameter,
  getCalledFunctionName,
  getOperator,
  isCaptured,
  isCapturedByReference,
  listArguments,
} from '../syntax/expressions';
import { CLASS_BODY_TYPES, FUNCTION_TYPES, LOOP_TYPES } from '../syntax/node-types';
import type { SyntaxNode } from '../syntax/syntax-node';
import { createUnion, listAlternatives, NEVER, type PhpType, UNKNOWN } from '../types/php-type';
import {
  findAnnotatedType,
  findBoundType,
  findTypeAfterElementWrite,
  inferParameterType,
  isPassedByReference,
} from './bindings';
import { isMultiwayBranch, isTerminating, listArmConditions } from './control-flow';
import type { FileAnalysis } from './file-analysis';
import { applyAssertTags, mergeBranches, negateSplit, splitByTest, type TypeSplit } from './narrowing';

const AND_OPERATORS = ['&&', 'and'];
const OR_OPERATORS = ['||', 'or'];

/**
 * Follows the type of one expression, the subject, from the start of its function to a use. Each method takes the
 * subject's type before a node and returns it for a later point.
 */
export class ExpressionFlow {
  /** `$row` for the subject `$row->id`. Without such a variable, it is the subject itself. */
  private readonly baseVariable: string;

  /** `subject` is source text. `declaredType` is what a subject other than a variable has when nothing narrows it. */
  constructor(
    private readonly analysis: FileAnalysis,
    private readonly subject: string,
    private readonly declaredType?: PhpType,
  ) {
    this.baseVariable = /^\$(?!this\b)\w+/.exec(subject)?.[0] ?? subject;
  }

  getTypeAt(use: SyntaxNode): PhpType {
    const type = this.getTypeBefore(use);
    return type === NEVER ? UNKNOWN : type;
  }

  private getTypeBefore(node: SyntaxNode): PhpType {
    const { parent } = node;
    // The script that includes this file may have assigned any global variable.
    if (!parent) return this.declaredType ?? UNKNOWN;
    const annotatedType = findAnnotatedType(this.analysis, node, this.subject);
    // Above `$a = $a->next()`, a `@var` describes only the new value.
    if (annotatedType && node.children[0]?.getField('left')?.text !== this.subject) return annotatedType;
    if (FUNCTION_TYPES.has(parent.type)) return this.getTypeOnEntry(parent);
    return this.enterChild(parent, node, this.getTypeBefore(parent));
  }

  private getTypeOnEntry(functionNode: SyntaxNode): PhpType {
    const { analysis, subject } = this;
    const parameter = findParameter(functionNode, subject);
    if (parameter) return inferParameterType(analysis, functionNode, parameter);
    if (isCaptured(functionNode, subject)) return this.getTypeBefore(functionNode);
    if (functionNode.type === 'property_hook' && subject === '$value') {
      return analysis.resolveTypeAt(functionNode, functionNode.parent?.parent?.getField('type')?.text);
    }
    return this.declaredType ?? NEVER;
  }

  /** Returns the type at the start of `child`. */
  private enterChild(parent: SyntaxNode, child: SyntaxNode, typeBefore: PhpType): PhpType {
    let type = typeBefore;
    const isBody = child.field === 'body';
    const isForeach = parent.type === 'foreach_statement';
    const isRepeated = LOOP_TYPES.has(parent.type) && (isBody || !isForeach);
    if (isRepeated && this.analysis.firstIteration)
      type = this.addWrites(parent, type, this.analysis.firstIteration);
    if (isBody && (isForeach || parent.type === 'catch_clause'))
      return this.applyWrite(parent, type, this.analysis);

    for (const sibling of parent.children) {
      if (sibling === child) break;
      type = this.passSibling(parent, sibling, child, type);
    }
    return type;
  }

  /** Returns the type after `sibling`, on the paths that go on to the later `child`. */
  private passSibling(parent: SyntaxNode, sibling: SyntaxNode, child: SyntaxNode, type: PhpType): PhpType {
    const { analysis } = this;
    const operator = sibling.field === 'left' ? getOperator(parent) : '';
    if (AND_OPERATORS.includes(operator)) return this.splitByCondition(sibling, type).whenTrue;
    if (OR_OPERATORS.includes(operator)) return this.splitByCondition(sibling, type).whenFalse;
    if (sibling.field === 'condition' && !isMultiwayBranch(parent)) {
      return this.splitByCondition(sibling, type)[child.field === 'alternative' ? 'whenFalse' : 'whenTrue'];
    }
    if (sibling.type === 'else_if_clause') {
      return this.splitByCondition(sibling.getField('condition'), type).whenFalse;
    }
    const isCaseValue = sibling.field === 'value' && parent.type === 'case_statement';
    if (isCaseValue || sibling.type === 'match_condition_list') {
      return createUnion(
        listArmConditions(sibling).map((test) => this.splitByCondition(test, type).whenTrue),
      );
    }
    if (parent.type === 'switch_block' || parent.type === 'match_block') {
      return isTerminating(analysis, sibling) ? type : this.addWrites(sibling, type, analysis);
    }
    return parent.type === 'try_statement'
      ? this.addWrites(sibling, type, analysis)
      : this.applyNode(sibling, type);
  }

  /** Returns the type after `node` has run to its end. */
  private applyNode(node: SyntaxNode, typeBefore: PhpType): PhpType {
    const { analysis, subject } = this;
    const type = findAnnotatedType(analysis, node, subject) ?? typeBefore;
    if (isCapturedByReference(node, subject)) return createUnion([type, UNKNOWN]);
    if (!this.canAffectSubject(node)) return type;

    if (node.type === 'if_statement') return this.applyIfStatement(node, type);
    if (LOOP_TYPES.has(node.type) || isMultiwayBranch(node) || node.type === 'conditional_expression') {
      return this.addWrites(node, type, analysis);
    }
    if (node.type === 'try_statement') return this.applyTryStatement(node, type);
    if ([...AND_OPERATORS, ...OR_OPERATORS, '??'].includes(getOperator(node))) {
      return this.addWrites(node, this.applyBranch(node.getField('left'), type), analysis);
    }
    if (getCalledFunctionName(node) === 'assert') {
      return this.splitByCondition(listArguments(node)[0]?.value, type).whenTrue;
    }
    const typeAfterChildren = node.children.reduce((current, child) => this.applyNode(child, current), type);
    return applyAssertTags(
      analysis,
      node,
      'assert',
      subject,
      this.applyWrite(node, typeAfterChildren, analysis),
    );
  }

  private applyIfStatement(node: SyntaxNode, typeBefore: PhpType): PhpType {
    const branchTypes: PhpType[] = [];
    let remainingType = typeBefore;
    for (const branch of [node, ...node.children.filter(({ field }) => field === 'alternative')]) {
      const { whenTrue, whenFalse } = this.splitByCondition(branch.getField('condition'), remainingType);
      branchTypes.push(this.applyBranch(branch.getField('body'), whenTrue));
      remainingType = branch.type === 'else_clause' ? NEVER : whenFalse;
    }
    return mergeBranches(this.analysis.hierarchy, [remainingType, ...branchTypes]);
  }

  private applyTryStatement(node: SyntaxNode, typeBefore: PhpType): PhpType {
    const catchTypes = node
      .filterChildren('catch_clause')
      .map((clause) => this.applyBranch(clause, this.enterChild(node, clause, typeBefore)));
    const type = createUnion([this.applyBranch(node.getField('body'), typeBefore), ...catchTypes]);
    return this.applyBranch(node.findChild('finally_clause'), type);
  }

  private applyBranch(body: SyntaxNode | undefined, type: PhpType): PhpType {
    if (!body) return type;
    return isTerminating(this.analysis, body) ? NEVER : this.applyNode(body, type);
  }

  private splitByCondition(condition: SyntaxNode | undefined, type: PhpType): TypeSplit {
    if (!condition || !this.canAffectSubject(condition)) return { whenTrue: type, whenFalse: type };
    const operator = getOperator(condition);
    if (condition.type === 'parenthesized_expression')
      return this.splitByCondition(condition.children[0], type);
    if (operator === '!') return negateSplit(this.splitByCondition(condition.getField('argument'), type));

    if (AND_OPERATORS.includes(operator)) {
      const left = this.splitByCondition(condition.getField('left'), type);
      const right = this.splitByCondition(condition.getField('right'), left.whenTrue);
      return {
        whenTrue: right.whenTrue,
        whenFalse: mergeBranches(this.analysis.hierarchy, [left.whenFalse, right.whenFalse]),
      };
    }
    if (OR_OPERATORS.includes(operator)) {
      const left = this.splitByCondition(condition.getField('left'), type);
      const right = this.splitByCondition(condition.getField('right'), left.whenFalse);
      return {
        whenTrue: mergeBranches(this.analysis.hierarchy, [left.whenTrue, right.whenTrue]),
        whenFalse: right.whenFalse,
      };
    }
    return splitByTest(this.analysis, condition, this.subject, this.applyNode(condition, type));
  }

  /** Widens `type` by everything that is written to the subject anywhere in `node`, as typed by `analysis`. */
  private addWrites(node: SyntaxNode, type: PhpType, analysis: FileAnalysis): PhpType {
    if (isCapturedByReference(node, this.subject)) return createUnion([type, UNKNOWN]);
    if (!this.canAffectSubject(node)) return type;
    const typeAfterChildren = node.children.reduce(
      (current, child) => this.addWrites(child, current, analysis),
      type,
    );
    const writtenType = this.applyWrite(node, typeAfterChildren, analysis);
    if (writtenType === typeAfterChildren) return writtenType;
    // Writing an element already keeps the array's earlier elements.
    const isElementWrite =
      node.children[0]?.type === 'subscript_expression' && node.children[0].text !== this.subject;
    return isElementWrite ? writtenType : createUnion([typeAfterChildren, writtenType]);
  }

  private applyWrite(node: SyntaxNode, type: PhpType, analysis: FileAnalysis): PhpType {
    const { subject, declaredType } = this;
    if (isPassedByReference(analysis, node, subject)) return createUnion([type, UNKNOWN]);
    const boundType = findBoundType(analysis, node, subject);
    if (!declaredType) return boundType ?? findTypeAfterElementWrite(analysis, node, subject, type) ?? type;
    if (!boundType) return findBoundType(analysis, node, this.baseVariable) ? declaredType : type;
    // `[]`, `null` or an unknown value tells less than the declaration does.
    const isInformative = listAlternatives(boundType).every(
      ({ kind }) => kind === 'object' || kind === 'intersection',
    );
    return isInformative || declaredType === UNKNOWN ? boundType : declaredType;
  }

  private canAffectSubject(node: SyntaxNode): boolean {
    return (
      !FUNCTION_TYPES.has(node.type) &&
      !CLASS_BODY_TYPES.has(node.type) &&
      node.text.includes(this.baseVariable)
    );
  }
}
