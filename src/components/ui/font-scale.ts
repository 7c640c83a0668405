import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALES } from '../../theme';

export const MaxFontScaleContext = createContext<number>(MAX_FONT_SCALES.content);

/** Returns whether the system's text is so large that the parts of a row must be stacked. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_FONT_SCALES.bar;
}
