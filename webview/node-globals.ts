// The bundler gives these to libraries that expect Node's globals.
export { Buffer } from 'buffer';

export const process = {
  browser: true,
  env: {},
  nextTick: (callback: (...values: unknown[]) => void, ...values: unknown[]): void =>
    queueMicrotask(() => callback(...values)),
};
