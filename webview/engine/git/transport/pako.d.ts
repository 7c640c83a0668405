declare module 'pako' {
  export class Inflate {
    constructor(options: { chunkSize: number });
    ended: boolean;
    err: number;
    strm: { total_in: number };
    onData: (chunk: Uint8Array) => void;
    push(data: Uint8Array): boolean;
  }
}
