import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type Ref, useEffect, useRef } from 'react';

type FollowProps = Pick<FlashListProps<number>, 'onScroll' | 'onContentSizeChange' | 'onLayout'> & {
  ref: Ref<FlashListRef<number>>;
};

/** Returns the props that keep a list at its end until the user scrolls up. A new `runId` resumes that. */
export function useFollowEnd(lineHeight: number, runId: string | undefined): FollowProps {
  const listRef = useRef<FlashListRef<number>>(null);
  const scrollRef = useRef({ offset: 0, contentHeight: 0, isFollowing: true });
  useEffect(() => {
    if (runId !== undefined) scrollRef.current.isFollowing = true;
  }, [runId]);

  const followEnd = (): void => {
    if (scrollRef.current.isFollowing)
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  return {
    ref: listRef,
    onContentSizeChange: followEnd,
    onLayout: followEnd,
    onScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      const previous = scrollRef.current;
      const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - lineHeight;
      // Content that shrinks lowers the offset too.
      const hasScrolledUp = contentOffset.y < previous.offset && contentSize.height >= previous.contentHeight;
      scrollRef.current = {
        offset: contentOffset.y,
        contentHeight: contentSize.height,
        isFollowing: isAtEnd || (previous.isFollowing && !hasScrolledUp),
      };
    },
  };
}
