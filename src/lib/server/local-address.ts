/** Matches the text itself, so that no difference between two URL parsers can make another host pass. */
const LOCAL_URL_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d{1,5})?([/?#]|$)/i;

export function isLocalUrl(url: string): boolean {
  return LOCAL_URL_PATTERN.test(url);
}

/** `host` is the value of a Host header. */
export function isLocalHost(host: string): boolean {
  return !/[/?#]/.test(host) && isLocalUrl(`http://${host}`);
}

export function getServerUrl(port: number, path: string = '/'): string {
  return `http://localhost:${port}${path}`;
}

/** Reads what the user typed in the address bar. Returns undefined when it is not on localhost. */
export function parseTypedAddress(typedText: string, port: number): string | undefined {
  const address = typedText.trim();
  const [firstSegment = ''] = address.split(/[/?#]/);
  const isHostName = /[:@]|^localhost$/i.test(firstSegment) || /\.(?!(php|html?)$)[^.]+$/i.test(firstSegment);
  if (!isHostName) return getServerUrl(port, `/${address.replace(/^\/+/, '')}`);

  const url = address.includes('://') && firstSegment.endsWith(':') ? address : `http://${address}`;
  return isLocalUrl(url) ? url : undefined;
}
