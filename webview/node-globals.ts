// The bundler gives these to libraries that expect Node's globals.
export { Buffer } from 'buffer';
