import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, containerPresets, spacing } from '@/shared/theme';

function StickyFooter({ onLayout, children }) {
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={onLayout}
      style={[styles.footer, isKeyboardVisible && styles.opaque]}
    >
      {children}
    </KeyboardStickyView>
  );
}

/**
 * The frame of every screen: a fixed `header`, the content, and a `footer` that stays above the
 * keyboard, all inside the safe area. `backdrop` is drawn behind them. A screen with its own list
 * passes `isScrollable={false}`, and a tab passes `hasTabBar`.
 */
export function Screen({
  header,
  footer,
  backdrop,
  isScrollable = true,
  hasTabBar = false,
  children,
}) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };

  return (
    <View style={[containerPresets.fill, styles.opaque]}>
      {backdrop}
      <View style={[containerPresets.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + spacing.xxxl}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView behavior="padding" style={containerPresets.fill}>
            {children}
          </KeyboardAvoidingView>
        )}
        {footer && (
          <StickyFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </StickyFooter>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  opaque: { backgroundColor: colors.screen },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
