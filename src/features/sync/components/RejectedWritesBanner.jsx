import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AlertText, Button, Sheet } from '@/shared/components';
import { colors, containerPresets, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { useQueuedWrites } from '@/storage/useQueuedWrites';
import { RejectedWriteCard } from './RejectedWriteCard';

function Banner({ writes }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.banner, { paddingBottom: insets.bottom + spacing.sm }]}>
      <CloudAlert size={sizes.icon} color={colors.warning} />
      <AlertText
        preset="control"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        message={t('sync.rejected', { count: writes.length })}
        style={containerPresets.fill}
      />
      <Button isCompact label={t('sync.review')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <Sheet title={t('sync.title')} onClose={() => setIsSheetOpen(false)}>
          {writes.map((write) => (
            <RejectedWriteCard key={write.sequence} write={write} />
          ))}
        </Sheet>
      )}
    </View>
  );
}

/**
 * Shows the writes that the server rejected below `children`, until the user retries or discards
 * each one. Meanwhile the banner takes the bottom inset from them.
 */
export function RejectedWritesBanner({ children }) {
  const insets = useSafeAreaInsets();
  const writes = useQueuedWrites((allWrites) => allWrites.filter((write) => write.rejectionCode));
  const isVisible = writes.length > 0;
  const childInsets = useMemo(
    () => (isVisible ? { ...insets, bottom: 0 } : insets),
    [insets, isVisible],
  );

  return (
    <>
      <SafeAreaInsetsContext value={childInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && <Banner writes={writes} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...containerPresets.row,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.control,
  },
});
