import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Sheet, Typography } from '@/shared/components';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { useQueuedWrites } from '@/storage/useQueuedWrites';
import { RejectedWriteCard } from './RejectedWriteCard';

function Banner({ writes }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={[styles.banner, { paddingBottom: insets.bottom + spacing.sm }]}>
      <CloudAlert size={sizes.icon} color={colors.warning} />
      <Typography role="alert" preset="control" style={containerPresets.fill}>
        {t('sync.rejected', { count: writes.length })}
      </Typography>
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

/** Shows the writes that the server rejected until the user retries or discards each one. */
export function RejectedWritesBanner() {
  const writes = useQueuedWrites((allWrites) => allWrites.filter((write) => write.rejectionCode));
  return writes.length > 0 && <Banner writes={writes} />;
}

const styles = StyleSheet.create({
  banner: {
    ...containerPresets.row,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    backgroundColor: colors.control,
  },
});
