import { t } from 'i18next';
import { useEffect } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { applyOpacity, colors, containerPresets, radius, spacing } from '@/shared/theme';
import { Button } from './Button';
import { Typography } from './Typography';

const useConfirmationStore = create(() => ({ request: null }));

function resolveRequest(isConfirmed) {
  useConfirmationStore.getState().request?.resolve(isConfirmed);
  useConfirmationStore.setState({ request: null });
}

export function cancelConfirmation() {
  resolveRequest(false);
}

/**
 * Shows a dialog, and resolves to whether the user confirmed.
 *
 * @param {{ title: string, message: string, confirmLabel: string, cancelLabel?: string, isDestructive?: boolean }} options
 */
export function requestConfirmation(options) {
  cancelConfirmation();
  return new Promise((resolve) =>
    useConfirmationStore.setState({ request: { ...options, resolve } }),
  );
}

export function confirmDiscard() {
  return requestConfirmation({
    title: t('common.discard.title'),
    message: t('common.discard.message'),
    confirmLabel: t('common.discard.confirm'),
    cancelLabel: t('common.discard.cancel'),
    isDestructive: true,
  });
}

export function ConfirmationHost() {
  const request = useConfirmationStore((state) => state.request);
  const insets = useSafeAreaInsets();
  useEffect(() => cancelConfirmation, []);
  if (!request) return null;

  const paddingVertical = Math.max(insets.top, insets.bottom) + spacing.sm;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={request.title}
      onRequestClose={cancelConfirmation}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[styles.container, { paddingVertical }]}
      >
        <View style={styles.dialog}>
          <Typography role="heading" preset="heading">
            {request.title}
          </Typography>
          <Typography color={colors.textSecondary} style={styles.message}>
            {request.message}
          </Typography>
          <Button
            label={request.confirmLabel}
            variant={request.isDestructive ? 'danger' : 'primary'}
            onPress={() => resolveRequest(true)}
          />
          <Button
            label={request.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={cancelConfirmation}
          />
        </View>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: applyOpacity(colors.backdrop, 0.7) },
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xl },
  dialog: {
    ...containerPresets.card,
    gap: 10,
    padding: spacing.gutter,
    borderRadius: radius.sheet,
  },
  message: { marginBottom: spacing.sm },
});
