import { useRef, useState } from 'react';

const END_THRESHOLD = 48;

/**
 * Keeps a FlashList at its end as its content or viewport resizes, until the user scrolls up.
 * FlashList's own `autoscrollToBottomThreshold` loses a row that grows as fast as a streamed reply.
 */
export function useAutoScroll() {
  const listRef = useRef(null);
  const isEnabledRef = useRef(true);
  const previousScrollRef = useRef({ offset: 0, maxOffset: 0 });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function scrollToEnd() {
    isEnabledRef.current = true;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function handleResize() {
    if (isEnabledRef.current) scrollToEnd();
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const offset = contentOffset.y;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const previous = previousScrollRef.current;
    previousScrollRef.current = { offset, maxOffset };

    // Resizing content can lower the offset too, as when a new entry pushes out the oldest one.
    const isScrollingUp = offset < previous.offset && maxOffset === previous.maxOffset;
    if (maxOffset - offset < END_THRESHOLD) isEnabledRef.current = true;
    else if (isScrollingUp) isEnabledRef.current = false;
    setIsFarFromEnd(!isEnabledRef.current && maxOffset - offset > layoutMeasurement.height);
  }

  return {
    isFarFromEnd,
    scrollToEnd,
    listProps: {
      ref: listRef,
      onScroll: handleScroll,
      onContentSizeChange: handleResize,
      onLayout: handleResize,
    },
  };
}
