import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { APP_MARK } from '../../app-mark';
import { THEMES } from '../../theme';

/** The app's icon, which is the same in both themes. */
export function AppMark(): ReactElement {
  const { size, path } = APP_MARK;
  const { background, accentFill } = THEMES.dark.colors;
  return (
    <Svg width={40} height={40} viewBox={`0 0 ${size} ${size}`} aria-hidden>
      <Rect width={size} height={size} rx={size * 0.15} fill={background} />
      <Path d={path} fill={accentFill} fillRule="evenodd" />
    </Svg>
  );
}
