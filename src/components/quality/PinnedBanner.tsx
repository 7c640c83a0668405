import type { ComponentProps, ReactElement } from 'react';
import { Banner } from '../ui/Banner';
import { Divider } from '../ui/Divider';
import { PinnedNotice } from '../ui/PinnedNotice';

/** A banner that stays above scrolling content. */
export function PinnedBanner(props: ComponentProps<typeof Banner>): ReactElement {
  return (
    <>
      <PinnedNotice>
        <Banner {...props} />
      </PinnedNotice>
      <Divider />
    </>
  );
}
