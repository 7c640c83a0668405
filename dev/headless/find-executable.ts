import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

export function findExecutable(names: string[]): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return names.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
}

export function findChromium(): string {
  const executablePath = process.env.CHROMIUM_PATH ?? findExecutable(CHROMIUM_NAMES);
  if (!executablePath) throw new Error('Chromium was not found. Put it on PATH or set CHROMIUM_PATH.');
  return executablePath;
}
