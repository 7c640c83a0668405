// Quoting for the paths that go into a starter config.

export function escapeXml(text: string): string {
  return text.replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Returns a PHP array of the paths, each relative to the directory of the config. */
export function formatPhpPaths(paths: string[]): string {
  return `[${paths.map((path) => `__DIR__ . '/${path.replace(/['\\]/g, '\\$&')}'`).join(', ')}]`;
}
