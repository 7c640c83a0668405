import { POINTER_BYTES } from '../abi';
import type { PhpInstance } from '../php-instance';
import type { WritableValue, ZendValue } from './zend-api';

/** The C signature of every built-in PHP function. */
type Handler = (callFrame: number, returnValue: number) => void;

interface ReplacedCall {
  /** The address of the `zval` that the function returns. */
  returnValue: number;
  callOriginal: () => void;
}

export interface FunctionDefinition {
  parameterNames: string[];
  /** See `ZendApi.parseArguments`. */
  format: string;
  call: (values: ZendValue[]) => WritableValue;
}

const MODULE_ENTRY = { nameOffset: 20, functionsOffset: 24 };
const HANDLER_OFFSET = 4;

/**
 * A function table holds only WebAssembly functions, and this module turns a JavaScript function into one:
 * `(module (func (export "f") (import "m" "f") (param i32 i32)))`
 */
const HANDLER_MODULE_SECTIONS = {
  header: [0x00, 0x61, 0x73, 0x6d, 0x01, 0x00, 0x00, 0x00],
  types: [0x01, 0x06, 0x01, 0x60, 0x02, 0x7f, 0x7f, 0x00],
  imports: [0x02, 0x07, 0x01, 0x01, 0x6d, 0x01, 0x66, 0x00, 0x00],
  exports: [0x07, 0x05, 0x01, 0x01, 0x66, 0x00, 0x00],
};

/**
 * Edits the static lists from which PHP registers its built-in functions, so it must be used before PHP starts.
 * The results are built-in functions like any other: reflection and `disable_functions` apply to them.
 */
export class FunctionTable {
  private readonly handlerModule = new WebAssembly.Module(
    Uint8Array.from(Object.values(HANDLER_MODULE_SECTIONS).flat()),
  );
  private readonly standardEntryByName = new Map<string, number>();
  /** PHP 8.4 added two members to `zend_function_entry`. */
  private readonly entryMemberCount: number;

  constructor(
    private readonly php: Pick<PhpInstance, 'exports' | 'heap' | 'zend'>,
    version: string,
  ) {
    const { exports, heap } = php;
    this.entryMemberCount = Number(version) < 8.4 ? 5 : 7;
    let entry = heap.readInt32(Number(exports.basic_functions_module.value) + MODULE_ENTRY.functionsOffset);
    for (; heap.readInt32(entry) !== 0; entry += this.entryMemberCount * POINTER_BYTES) {
      this.standardEntryByName.set(heap.readString(heap.readInt32(entry)), entry);
    }
  }

  /** `name` is a function of the standard extension. */
  replaceFunction(
    name: string,
    format: string,
    call: (values: ZendValue[], replacedCall: ReplacedCall) => void,
  ): void {
    const { exports, heap, zend } = this.php;
    const entry = this.standardEntryByName.get(name);
    if (entry === undefined) throw new Error(`The standard extension has no function named ${name}`);

    const originalHandler = exports.__indirect_function_table.get(
      heap.readInt32(entry + HANDLER_OFFSET),
    ) as Handler;
    const handlerIndex = this.addHandler((callFrame, returnValue) => {
      const values = zend.parseArguments(callFrame, format);
      if (values) call(values, { returnValue, callOriginal: () => originalHandler(callFrame, returnValue) });
    });
    heap.writeInt32(entry + HANDLER_OFFSET, handlerIndex);
  }

  /** Takes the place of post_message_to_js, an extension that works only in WordPress Playground. Call it once. */
  defineExtension(extensionName: string, definitions: Record<string, FunctionDefinition>): void {
    const { exports, heap } = this.php;
    const padEntry = (members: number[]): number[] =>
      Array.from({ length: this.entryMemberCount }, (_, index) => members[index] ?? 0);
    const entries = Object.entries(definitions).map(([name, definition]) =>
      this.createEntry(name, definition),
    );
    const terminator: number[] = [];

    const moduleEntry = Number(exports.post_message_to_js_module_entry.value);
    heap.writeInt32(moduleEntry + MODULE_ENTRY.nameOffset, heap.allocateString(extensionName));
    heap.writeInt32(
      moduleEntry + MODULE_ENTRY.functionsOffset,
      heap.allocateInt32Array([...entries, terminator].flatMap(padEntry)),
    );
  }

  /** Returns the leading members of a `zend_function_entry`. */
  private createEntry(name: string, { parameterNames, format, call }: FunctionDefinition): number[] {
    const { heap, zend } = this.php;
    const handlerIndex = this.addHandler((callFrame, returnValue) => {
      const values = zend.parseArguments(callFrame, format);
      if (values) zend.writeValue(returnValue, call(values));
    });
    // Each `zend_internal_arg_info` is a name, a two-word type and a default. The first holds the required count.
    const requiredCount = format.replace(/\|.*|!/g, '').length;
    const argumentInfo = [
      requiredCount,
      ...parameterNames.map((parameter) => heap.allocateString(parameter)),
    ].flatMap((firstMember) => [firstMember, 0, 0, 0]);
    return [
      heap.allocateString(name),
      handlerIndex,
      heap.allocateInt32Array(argumentInfo),
      parameterNames.length,
    ];
  }

  /** Returns a C function pointer to `handler`. */
  private addHandler(handler: Handler): number {
    const table = this.php.exports.__indirect_function_table;
    const index = table.grow(1);
    table.set(index, new WebAssembly.Instance(this.handlerModule, { m: { f: handler } }).exports.f);
    return index;
  }
}
