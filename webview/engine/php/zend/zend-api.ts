import type { Heap } from '../heap';
import type { ZendExports } from './zend-exports';

interface Composite {
  type: 'array' | 'object' | 'resource';
  address: number;
}

export type ZendValue = null | boolean | number | string | Composite;

export interface PhpError {
  type: 'warning' | 'ValueError';
  message: string;
}

/** A number is written as an integer, and bytes as a string. */
export type WritableValue = null | boolean | number | string | Uint8Array | WritableValue[];

/** A `zval` is an 8-byte value followed by its type. These layouts are the same in PHP 8.0 to 8.5. */
const ZVAL = { byteCount: 16, typeOffset: 8 };
const TYPES = {
  null: 1,
  false: 2,
  true: 3,
  long: 4,
  double: 5,
  string: 6,
  array: 7,
  object: 8,
  resource: 9,
  reference: 10,
};
const TYPE_FLAGS = { refcounted: 0x100, collectable: 0x200 };
const ZEND_STRING = { lengthOffset: 16, textOffset: 20 };
const REFERENCE_VALUE_OFFSET = 8;
/** `This.u2.num_args` in `zend_execute_data`. */
const ARGUMENT_COUNT_OFFSET = 28;
const E_WARNING = 2;
const SUCCESS = 0;

/** Reads and writes PHP values, for the PHP functions that are implemented in TypeScript. */
export class ZendApi {
  constructor(
    private readonly exports: ZendExports,
    private readonly heap: Heap,
  ) {}

  /**
   * `format` is one of `zend_parse_parameters`, limited to S, P, l, a, r and z. Returns the arguments that were
   * passed, or undefined when PHP has rejected them and thrown.
   */
  parseArguments(callFrame: number, format: string): ZendValue[] | undefined {
    const { exports, heap } = this;
    const argumentCount = heap.readInt32(callFrame + ARGUMENT_COUNT_OFFSET);
    const specifiers = [...format.replace(/[|!]/g, '')];
    return this.withZvals(specifiers.length, (firstSlot) => {
      const getSlot = (index: number): number => firstSlot + index * ZVAL.byteCount;
      const slotPointers = heap.allocateInt32Array(specifiers.map((_, index) => getSlot(index)));
      const status = heap.withAllocation(slotPointers, (values) =>
        heap.withString(format, (text) => exports.zend_parse_parameters(argumentCount, text, values)),
      );
      if (status !== SUCCESS) return undefined;
      return specifiers
        .slice(0, argumentCount)
        .map((specifier, index) => this.readArgument(specifier, getSlot(index)));
    });
  }

  /** Returns no entries for a value that is not an array. */
  readEntries(array: ZendValue | undefined): Map<ZendValue, ZendValue> {
    const { exports } = this;
    const entries = new Map<ZendValue, ZendValue>();
    if (!isComposite(array, 'array')) return entries;
    return this.withZvals(2, (key) => {
      const position = key + ZVAL.byteCount;
      for (;;) {
        const value = exports.zend_hash_get_current_data_ex(array.address, position);
        if (value === 0) return entries;
        exports.zend_hash_get_current_key_zval_ex(array.address, key, position);
        entries.set(this.readValue(key), this.readValue(value));
        exports.zval_ptr_dtor(key);
        exports.zend_hash_move_forward_ex(array.address, position);
      }
    });
  }

  /** Empties the array in `arrayZval`, and returns the scalars that it held. */
  takeEntries(arrayZval: number): Map<ZendValue, ZendValue> {
    const entries = this.readEntries(this.readValue(arrayZval));
    this.exports.zval_ptr_dtor(arrayZval);
    this.writeValue(arrayZval, []);
    return entries;
  }

  /** Returns the process's environment as `putenv()` has left it. */
  readEnvironment(): Record<string, string> {
    return this.withZvals(1, (array) => {
      this.writeValue(array, []);
      const functionIndex = this.heap.readInt32(Number(this.exports.php_import_environment_variables.value));
      const importVariables = this.exports.__indirect_function_table.get(functionIndex) as (
        array: number,
      ) => void;
      importVariables(array);
      const entries = [...this.readEntries(this.readValue(array))] as [string | number, string][];
      this.exports.zval_ptr_dtor(array);
      return Object.fromEntries(entries);
    });
  }

  /** Returns the address of the resource's struct, or 0 when it is of another type and PHP has thrown. */
  fetchResource(resource: Composite, typeName: string): number {
    const { exports } = this;
    return this.heap.withString(typeName, (name) =>
      exports.zend_fetch_resource(resource.address, name, exports.zend_fetch_list_dtor_id(name)),
    );
  }

  /** `zval` must hold nothing that needs freeing. */
  writeValue(zval: number, value: WritableValue): void {
    const { exports, heap } = this;
    const setZval = (typeInfo: number, payload: number = 0): void => {
      heap.viewStruct(zval).setBigInt64(0, BigInt(payload), true);
      heap.writeInt32(zval + ZVAL.typeOffset, typeInfo);
    };

    if (value === null) return setZval(TYPES.null);
    if (typeof value === 'boolean') return setZval(value ? TYPES.true : TYPES.false);
    if (typeof value === 'number') return setZval(TYPES.long, value);
    if (Array.isArray(value)) {
      setZval(TYPES.array | TYPE_FLAGS.refcounted | TYPE_FLAGS.collectable, exports._zend_new_array(0));
      return this.setArrayItems(zval, Object.fromEntries(value.entries()));
    }
    const bytes = typeof value === 'string' ? new TextEncoder().encode(value) : value;
    const string = heap.withAllocation(heap.allocateBytes(bytes), (text) =>
      exports.zend_string_concat2(text, bytes.length, text, 0),
    );
    setZval(TYPES.string | TYPE_FLAGS.refcounted, string);
  }

  /** The keys of `items` are ASCII. PHP turns one that is a number into an index. */
  setArrayItems(arrayZval: number, items: Record<string, WritableValue>): void {
    this.withZvals(1, (item) => {
      for (const [key, value] of Object.entries(items)) {
        this.writeValue(item, value);
        this.heap.withString(key, (text) =>
          this.exports.add_assoc_zval_ex(arrayZval, text, key.length, item),
        );
      }
    });
  }

  raiseError({ type, message }: PhpError): void {
    const { exports } = this;
    this.heap.withString(message.replaceAll('%', '%%'), (format) => {
      if (type === 'ValueError') exports.zend_value_error(format, 0);
      else exports.php_error_docref(0, E_WARNING, format, 0);
    });
  }

  private readArgument(specifier: string, slot: number): ZendValue {
    if (specifier === 'l') return Number(this.heap.viewStruct(slot).getBigInt64(0, true));
    const pointer = this.heap.readInt32(slot);
    if (pointer === 0) return null;
    return specifier === 'S' || specifier === 'P' ? this.readString(pointer) : this.readValue(pointer);
  }

  private readValue(zval: number): ZendValue {
    const struct = this.heap.viewStruct(zval);
    const address = struct.getInt32(0, true);
    switch (struct.getUint8(ZVAL.typeOffset)) {
      case TYPES.false:
        return false;
      case TYPES.true:
        return true;
      case TYPES.long:
        return Number(struct.getBigInt64(0, true));
      case TYPES.double:
        return struct.getFloat64(0, true);
      case TYPES.string:
        return this.readString(address);
      case TYPES.array:
        return { type: 'array', address };
      case TYPES.object:
        return { type: 'object', address };
      case TYPES.resource:
        return { type: 'resource', address };
      case TYPES.reference:
        return this.readValue(address + REFERENCE_VALUE_OFFSET);
      default:
        return null;
    }
  }

  private readString(address: number): string {
    const { heap } = this;
    return heap.readText(
      address + ZEND_STRING.textOffset,
      heap.readInt32(address + ZEND_STRING.lengthOffset),
    );
  }

  /** Calls `useZvals` with the address of `count` zeroed values. */
  private withZvals<Result>(count: number, useZvals: (address: number) => Result): Result {
    return this.heap.withAllocation(
      this.heap.allocateBytes(new Uint8Array(count * ZVAL.byteCount)),
      useZvals,
    );
  }
}

export function isComposite(value: ZendValue | undefined, type: Composite['type']): value is Composite {
  return value instanceof Object && value.type === type;
}
