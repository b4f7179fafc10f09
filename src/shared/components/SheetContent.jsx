import { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, containerPresets, radius, sizes, spacing } from '@/shared/theme';
import { EdgeFade } from './EdgeFade';
import { IconButton } from './IconButton';
import { TextInputContext } from './TextField';
import { Typography } from './Typography';

const SHEET_INPUT = { Input: BottomSheetTextInput };

/** The sheet takes the height of its scrolling content, so that is padded by the pinned `footer`. */
export function SheetContent({ title, footer, onRequestClose, children }) {
  const { t } = useTranslation();
  const scrollRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(sizes.button);
  const bottomInset = useSafeAreaInsets().bottom + spacing.md;
  const paddingBottom = bottomInset + (footer ? footerHeight + sizes.fade : 0);

  /** The keyboard shrinks a tall sheet without scrolling it. A text field is always the last child. */
  function revealTextField() {
    if (KeyboardController.isVisible()) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onRequestClose}
      onLayout={revealTextField}
      style={styles.dialog}
    >
      <BottomSheetScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View onLayout={revealTextField} style={[styles.content, { paddingBottom }]}>
          <View style={styles.handle} />
          <View style={containerPresets.row}>
            <Typography role="heading" preset="heading" style={containerPresets.fill}>
              {title}
            </Typography>
            <IconButton icon={X} label={t('common.close')} onPress={onRequestClose} />
          </View>
          <TextInputContext value={SHEET_INPUT}>{children}</TextInputContext>
        </View>
      </BottomSheetScrollView>
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <EdgeFade edge="bottom" style={styles.fade} />
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={styles.actions}
          >
            {footer}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin leaves the border of the sheet's background visible.
  dialog: {
    flex: 1,
    marginHorizontal: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radius.full,
    backgroundColor: colors.outline,
  },
  footer: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.screen },
  fade: { top: -sizes.fade },
  actions: { gap: 10, paddingHorizontal: spacing.gutter },
});
