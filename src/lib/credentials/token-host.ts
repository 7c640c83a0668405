export function isLoopbackHost(hostname: string): boolean {
  return /^(localhost|127(\.\d{1,3}){3}|::1|\[::1\])$/i.test(hostname);
}

/**
 * Returns the host, with its port, whose token a request to `url` may carry. Returns undefined when `url` is
 * invalid, or when the request would cross a network unencrypted.
 */
export function getTokenHost(url: string): string | undefined {
  try {
    const { protocol, host, hostname } = new URL(url);
    return protocol === 'https:' || (protocol === 'http:' && isLoopbackHost(hostname)) ? host : undefined;
  } catch {
    return undefined;
  }
}
