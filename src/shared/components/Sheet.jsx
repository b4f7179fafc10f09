import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/shared/hooks/useBackHandler';
import { colors, containerPresets, radius, spacing } from '@/shared/theme';
import { confirmDiscard } from './ConfirmationHost';
import { IconButton } from './IconButton';
import { TextInputContext } from './TextField';
import { Typography } from './Typography';

const SHEET_INPUT = { Input: BottomSheetTextInput };

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

/**
 * A bottom sheet that is open while it is mounted, with `footer` as its main action. With
 * `hasUnsavedChanges` it cannot be swiped away, and closing it asks for confirmation.
 */
export function Sheet({ title, footer, hasUnsavedChanges = false, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useBackHandler(requestClose);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current.present();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.65}
        pressBehavior={hasUnsavedChanges ? 'none' : 'close'}
      />
    ),
    [hasUnsavedChanges],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.sm}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasUnsavedChanges}
      backdropComponent={renderBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      // The closing animation outlives an unmounted sheet, whose ref is null by then.
      onDismiss={() => modalRef.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          <View style={styles.handle} />
          <View style={containerPresets.row}>
            <Typography role="heading" preset="heading" style={containerPresets.fill}>
              {title}
            </Typography>
            <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
          </View>
          <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    backgroundColor: colors.screen,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  footer: { gap: 10, marginTop: spacing.xs },
});
