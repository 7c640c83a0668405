import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { CONTENT_COLUMN_STYLE } from '../ui/ScrollBody';

/** A banner that stays above scrolling content. */
export function PinnedBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <>
      <View style={CONTENT_COLUMN_STYLE}>
        <Banner {...props} />
      </View>
      <Divider />
    </>
  );
}
