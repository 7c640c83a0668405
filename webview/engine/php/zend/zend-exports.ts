/** The parts of PHP's C API that the engine calls. A `values` parameter is the address of variadic arguments. */
export interface ZendExports {
  basic_functions_module: WebAssembly.Global;
  post_message_to_js_module_entry: WebAssembly.Global;
  /** Holds a function pointer. PHP 8.4 and later do not export the function itself. */
  php_import_environment_variables: WebAssembly.Global;
  __indirect_function_table: WebAssembly.Table;
  _zend_new_array(capacity: number): number;
  add_assoc_zval_ex(array: number, key: number, keyLength: number, value: number): void;
  php_error_docref(reference: number, level: number, format: number, values: number): void;
  zend_fetch_list_dtor_id(typeName: number): number;
  zend_fetch_resource(resource: number, typeName: number, type: number): number;
  zend_hash_get_current_data_ex(table: number, position: number): number;
  zend_hash_get_current_key_zval_ex(table: number, key: number, position: number): void;
  zend_hash_move_forward_ex(table: number, position: number): number;
  zend_parse_parameters(argumentCount: number, format: number, values: number): number;
  zend_string_concat2(first: number, firstLength: number, second: number, secondLength: number): number;
  zend_throw_error(errorClass: number, format: number, values: number): void;
  zend_value_error(format: number, values: number): void;
  zval_ptr_dtor(value: number): void;
}
