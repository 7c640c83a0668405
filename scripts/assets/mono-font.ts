import { readFileSync } from 'node:fs';
import { getPackagePath } from './locations';

const LIGATURE_FEATURE_TAG = 'calt';
/** No text engine knows this tag. It keeps the font's features in alphabetical order. */
const DISABLED_FEATURE_TAG = 'calx';

/**
 * JetBrains Mono without ligatures, so that `->` and `!==` look as they are typed. React Native 0.86 cannot turn them
 * off: its renderer drops `fontVariant: ['no-contextual']` on both systems.
 */
export function buildMonoFont(): Buffer {
  const fontPath = getPackagePath(
    '@expo-google-fonts/jetbrains-mono',
    '400Regular/JetBrainsMono_400Regular.ttf',
  );
  const font = readFileSync(fontPath, 'latin1');
  if (!font.includes(LIGATURE_FEATURE_TAG))
    throw new Error(`${fontPath} has no feature ${LIGATURE_FEATURE_TAG}`);
  return Buffer.from(font.replaceAll(LIGATURE_FEATURE_TAG, DISABLED_FEATURE_TAG), 'latin1');
}
