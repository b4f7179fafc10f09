import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FadeInView, IconButton } from '@/shared/components';
import { spacing } from '@/shared/theme';
import { Thread } from './Thread';
import { useAutoScroll } from '../hooks/useAutoScroll';

const SCROLL_ANCHORING = { startRenderingFromBottom: true };

/** A Thread that opens at its end and follows new entries. `ref` exposes `scrollToEnd`. */
export function LatestThread({ thread, ref }) {
  const { t } = useTranslation();
  const { isFarFromEnd, scrollToEnd, listProps } = useAutoScroll();
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  return (
    <>
      <Thread
        thread={thread}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        {...listProps}
      />
      {isFarFromEnd && (
        <FadeInView style={styles.scrollButton}>
          <IconButton icon={ArrowDown} label={t('journal.scrollToLatest')} onPress={scrollToEnd} />
        </FadeInView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm },
  scrollButton: { position: 'absolute', alignSelf: 'center', bottom: spacing.sm },
});
