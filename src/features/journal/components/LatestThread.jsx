import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeInView, IconButton } from '@/shared/components';
import { spacing } from '@/shared/theme';
import { Thread } from './Thread';

// The list follows new content only while it is scrolled to within this fraction of its end.
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.15 };

/** A Thread that opens at its end and follows new entries, with a button that returns there. */
export function LatestThread({ thread, listRef }) {
  const { t } = useTranslation();
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    setIsFarFromEnd(contentSize.height - contentOffset.y > 2 * layoutMeasurement.height);
  }

  return (
    <>
      <Thread
        ref={listRef}
        thread={thread}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
      />
      {isFarFromEnd && (
        <FadeInView style={styles.scrollButton}>
          <IconButton
            icon={ArrowDown}
            label={t('journal.scrollToLatest')}
            onPress={() => listRef.current.scrollToEnd()}
          />
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollButton: { position: 'absolute', right: spacing.gutter, bottom: spacing.sm },
});
