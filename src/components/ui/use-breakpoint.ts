import { useWindowDimensions } from 'react-native';
import { BREAKPOINTS } from '../../theme';

/** Returns whether the window is at least as wide as the breakpoint. */
export function useBreakpoint(name: keyof typeof BREAKPOINTS): boolean {
  return useWindowDimensions().width >= BREAKPOINTS[name];
}
