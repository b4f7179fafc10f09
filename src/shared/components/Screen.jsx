import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, containerPresets, spacing } from '@/shared/theme';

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
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {backdrop}
      <View style={[containerPresets.fill, safeAreaStyle]}>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={containerPresets.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { gap: 10, paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
