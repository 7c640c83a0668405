/// <reference types="expo/types/metro-require" />

/** Metro turns an imported asset into the number under which it is registered. */
declare module '*.bin' {
  const assetId: number;
  export default assetId;
}

/** Expo provides this on Hermes, for UTF-8 only. */
declare class TextDecoder {
  constructor(encoding?: 'utf-8', options?: { fatal?: boolean; ignoreBOM?: boolean });
  decode(bytes?: Uint8Array, options?: { stream?: boolean }): string;
}
