export const NAME_TYPES = new Set(['name', 'qualified_name', 'relative_name']);

export const CLASS_TYPES = new Set([
  'class_declaration',
  'interface_declaration',
  'trait_declaration',
  'enum_declaration',
  'anonymous_class',
]);

export const CLASS_BODY_TYPES = new Set(['declaration_list', 'enum_declaration_list']);

export const CLOSURE_TYPES = new Set(['anonymous_function', 'arrow_function']);
export const NAMED_FUNCTION_TYPES = new Set(['function_definition', 'method_declaration', 'property_hook']);
/** The nodes that have variables of their own. */
export const FUNCTION_TYPES = new Set([...NAMED_FUNCTION_TYPES, ...CLOSURE_TYPES]);

export const LOOP_TYPES = new Set(['foreach_statement', 'for_statement', 'while_statement', 'do_statement']);

export const INCLUDE_TYPES = new Set([
  'include_expression',
  'include_once_expression',
  'require_expression',
  'require_once_expression',
]);

export const IMPORT_TYPES = new Set(['namespace_use_declaration']);

/** The innermost nodes of the literal text in a string. */
export const STRING_TEXT_TYPES = new Set(['string', 'string_content', 'nowdoc']);
