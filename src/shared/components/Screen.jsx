import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { EdgeFade } from './EdgeFade';

/** The scroll distance over which a backdrop fades out while the top edge fades in. */
const BACKDROP_FADE_DISTANCE = 64;

/** With very large text the footer scrolls, so that it never takes more than half the screen. */
function StickyFooter({ bottomInset, onHeightChange, children }) {
  return (
    <KeyboardStickyView
      offset={{ opened: bottomInset }}
      style={[styles.footer, { paddingBottom: bottomInset }]}
    >
      <EdgeFade edge="bottom" style={styles.footerFade} />
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.footerViewport}
        contentContainerStyle={styles.footerContent}
      >
        {children}
      </ScrollView>
    </KeyboardStickyView>
  );
}

/**
 * The frame of every screen: a fixed `header`, the content, and a `footer` that stays above the
 * keyboard. `backdrop` is drawn behind them. A tab passes `hasTabBar`. A screen with its own list
 * passes `isScrollable={false}`, and pads the list's end by the bottom inset.
 */
export function Screen({
  header,
  footer,
  backdrop,
  scrollRef,
  isScrollable = true,
  hasTabBar = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scrollProgress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - scrollProgress.get() }));
  const topFadeStyle = useAnimatedStyle(() => ({ opacity: scrollProgress.get() }));
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const paddingBottom = sizes.fade + (footer ? 0 : bottomInset);

  function handleScroll({ nativeEvent }) {
    const fadeDistance = backdrop ? BACKDROP_FADE_DISTANCE : sizes.fade;
    scrollProgress.set(clamp(nativeEvent.contentOffset.y / fadeDistance, 0, 1));
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {backdrop && (
        <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>{backdrop}</Animated.View>
      )}
      {header}
      {isScrollable ? (
        <View style={containerPresets.fill}>
          <KeyboardAwareScrollView
            ref={scrollRef}
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            onScroll={handleScroll}
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </KeyboardAwareScrollView>
          <EdgeFade edge="top" style={topFadeStyle} />
        </View>
      ) : (
        <KeyboardAvoidingView behavior="padding" style={containerPresets.fill}>
          {children}
        </KeyboardAvoidingView>
      )}
      {footer && (
        <StickyFooter bottomInset={bottomInset} onHeightChange={setFooterHeight}>
          {footer}
        </StickyFooter>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
  footer: { maxHeight: '50%', backgroundColor: colors.screen },
  footerFade: { top: -sizes.fade },
  footerViewport: { flexGrow: 0 },
  footerContent: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
