import type { PhpSymbolKind, RenameRefusal, UnprovenReason } from '../../protocol/language';

export const KIND_LABELS: Record<PhpSymbolKind, string> = {
  class: 'class',
  interface: 'interface',
  trait: 'trait',
  enum: 'enum',
  function: 'function',
  constant: 'constant',
  method: 'method',
  property: 'property',
  classConstant: 'constant',
  enumCase: 'case',
  parameter: 'parameter',
  variable: 'variable',
};

export const UNPROVEN_REASON_LABELS: Record<UnprovenReason, string> = {
  unknownType: 'type unknown',
  ambiguousType: 'type uncertain',
  string: 'in a string',
  compact: 'in compact()',
  template: 'in a template',
  otherScript: 'another script',
  configuration: 'in a config file',
  unsupportedSyntax: 'syntax not read',
  dynamicName: 'name computed',
  classNameRead: 'reads the class name',
  convention: 'linked by name',
  hiddenUse: 'may be used by name',
  fileTooLarge: 'over 1 MB, not searched',
};

/** Whether another name would get past `refusal`. */
export function isAboutNewName({ reason }: RenameRefusal): boolean {
  return reason === 'invalidName' || reason === 'reservedName' || reason === 'collision';
}

export function describeRefusal(refusal: RenameRefusal): string {
  switch (refusal.reason) {
    case 'noSymbol':
      return 'There is no name to rename at the caret.';
    case 'unchangedName':
      return 'That is its name already.';
    case 'invalidName':
      return 'Use letters, digits and underscores, and do not start with a digit.';
    case 'reservedName':
      return `PHP reserves “${refusal.name}”.`;
    case 'collision':
      return `“${refusal.name}” already exists.`;
    case 'builtIn':
      return `PHP itself defines “${refusal.name}”, so the name has to stay.`;
    case 'vendor':
      return `A package in vendor/ declares “${refusal.name}”, so the name has to stay.`;
    case 'missingSupertype':
      return `The class inherits from “${refusal.name}”, which is not in the project and may need this name. Install the project’s packages first.`;
    case 'derivedName':
      return `Laravel takes this name from the method “${refusal.name}”. Rename that method.`;
    case 'syntaxError':
      return `“${refusal.path}” has a syntax error. Fix it first.`;
  }
}
