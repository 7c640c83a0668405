/// <reference types="expo/types/metro-require" />

/** Expo provides this on Hermes, for UTF-8 only. */
declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(bytes?: Uint8Array, options?: { stream?: boolean }): string;
}

/** Hermes provides these three. */
declare class TextEncoder {
  encode(text: string): Uint8Array;
}
declare function btoa(binaryText: string): string;
declare function atob(base64: string): string;
