import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, containerPresets, spacing } from '@/shared/theme';
import { FadeInView } from './FadeInView';
import { Typography } from './Typography';

const TOAST_DURATION_MS = 5000;
/** Leaves the screen's header and its buttons in view. */
const TOP_OFFSET = 64;

const useToastStore = create(() => ({ toast: null }));

/** Shows `message` briefly above the current screen, and announces it to screen readers. */
export function showToast(message) {
  useToastStore.setState({ toast: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast() {
  useToastStore.setState({ toast: null });
}

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => hideToast, []);
  useEffect(() => {
    const timer = toast && setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    toast && (
      <FadeInView style={[styles.toast, { top: insets.top + TOP_OFFSET }]}>
        <Typography preset="control" isCentered>
          {toast.message}
        </Typography>
      </FadeInView>
    )
  );
}

const styles = StyleSheet.create({
  toast: {
    ...containerPresets.card,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.control,
    borderColor: colors.outline,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
    pointerEvents: 'none',
  },
});
