import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { MAX_FONT_SCALES } from '../../theme';
import { MaxFontScaleContext } from './font-scale';

/** A strip of controls or status that cannot wrap. The system's text size enlarges it less than other content. */
export function Bar(viewProps: ViewProps): ReactElement {
  return (
    <MaxFontScaleContext value={MAX_FONT_SCALES.bar}>
      <View {...viewProps} />
    </MaxFontScaleContext>
  );
}
