import { BottomSheetModal } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackHandler } from '@/shared/hooks/useBackHandler';
import { colors, radius, spacing } from '@/shared/theme';
import { confirmDiscard } from './ConfirmationHost';
import { SheetContent } from './SheetContent';
import { SheetBackdrop } from './SheetProvider';

function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function PresentedSheet({ hasUnsavedChanges = false, onClose, ...contentProps }) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef(null);

  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscard())) onClose();
  }

  useBackHandler(requestClose);
  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal.present();
    // Unmounting alone starts a close that a keyboard event can cancel, leaving a dead sheet.
    return () => modal.dismiss();
  }, []);

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <SheetBackdrop {...backdropProps} pressBehavior={hasUnsavedChanges ? 'none' : 'close'} />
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
      <SheetContent {...contentProps} onRequestClose={requestClose} />
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet with a `title`, and `footer` as its pinned action. It is open while it is mounted
 * and its screen is focused, so it never covers a ringing alarm. With `hasUnsavedChanges` it cannot
 * be swiped away, and `onClose` is called only after a confirmation.
 */
export function Sheet(sheetProps) {
  return useIsFocused() && <PresentedSheet {...sheetProps} />;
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
});
