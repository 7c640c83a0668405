import type { HostImports } from '../host-imports';
import type { PhpInstance } from '../php-instance';

/** 198.18.0.0/15 is reserved for benchmarks, so no real host has one of these addresses. */
const FIRST_PLACEHOLDER_ADDRESS = 0xc6_12_00_01;
const NUMERIC_HOST_PATTERN = /^\d+(\.\d+){3}$|:/;
const NI_NUMERICHOST = 1;
const MAX_ADDRESS_TEXT_BYTES = 64;
/** In both `sockaddr_in` and `sockaddr_in6`. */
const PORT_OFFSET = 2;

/**
 * The phone resolves a name only while it connects. So PHP's resolver answers with a placeholder address, which
 * `connect()` turns back into the name. The loader's own placeholders repeat after 256 names.
 */
export class HostNames {
  private readonly addressByName = new Map([['localhost', '127.0.0.1']]);
  private readonly nameByAddress = new Map<string, string>();

  constructor(private readonly php: PhpInstance) {}

  createImports(): Pick<HostImports, 'getaddrinfo' | '_emscripten_lookup_name'> {
    const { php } = this;
    const callWithAddress = (importName: string, nameAddress: number, ...values: number[]): number =>
      php.heap.withString(this.resolveName(php.heap.readString(nameAddress)), (numericHost) =>
        php.callLoaderImport(importName, numericHost, ...values),
      );
    return {
      getaddrinfo: (nameAddress, ...values) =>
        nameAddress === 0
          ? php.callLoaderImport('getaddrinfo', nameAddress, ...values)
          : callWithAddress('getaddrinfo', nameAddress, ...values),
      _emscripten_lookup_name: (nameAddress) => callWithAddress('_emscripten_lookup_name', nameAddress),
    };
  }

  /** Reads a `struct sockaddr`. */
  readDestination(address: number, length: number): { host: string; port: number } {
    const { heap } = this.php;
    const buffer = heap.allocateBytes(new Uint8Array(MAX_ADDRESS_TEXT_BYTES));
    const numericHost = heap.withAllocation(buffer, (text) => {
      this.php.callLoaderImport(
        'getnameinfo',
        address,
        length,
        text,
        MAX_ADDRESS_TEXT_BYTES,
        0,
        0,
        NI_NUMERICHOST,
      );
      return heap.readString(text);
    });
    const port = heap.viewStruct(address).getUint16(PORT_OFFSET);
    return { host: this.nameByAddress.get(numericHost) ?? numericHost, port };
  }

  private resolveName(name: string): string {
    const knownAddress = NUMERIC_HOST_PATTERN.test(name) ? name : this.addressByName.get(name);
    if (knownAddress !== undefined) return knownAddress;

    const octets = new Uint8Array(4);
    new DataView(octets.buffer).setUint32(0, FIRST_PLACEHOLDER_ADDRESS + this.nameByAddress.size);
    const address = octets.join('.');
    this.addressByName.set(name, address);
    this.nameByAddress.set(address, name);
    return address;
  }
}
