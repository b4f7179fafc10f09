import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { Button, Card, confirmDiscard, Typography } from '@/shared/components';
import { useStorageGuard } from '@/shared/hooks/useStorageGuard';
import { colors, containerPresets } from '@/shared/theme';
import { getErrorText } from '@/shared/utils/getErrorText';
import { useSession } from '@/storage/SessionContext';

const FINAL_REJECTION_CODES = ['corrupt_write', 'superseded'];

export function RejectedWriteCard({ write }) {
  const { t } = useTranslation();
  const { uid, writeQueue } = useSession();
  const { mediaFiles } = useServices();
  const guardStorage = useStorageGuard();

  async function discardWrite() {
    const isDiscarded =
      (await confirmDiscard()) && (await guardStorage(writeQueue.discardWrite(write)));
    if (isDiscarded && write.uploadPath) await mediaFiles.deleteFile(uid, write.uploadPath);
  }

  return (
    <Card>
      <Typography selectable>{write.summary}</Typography>
      <Typography preset="secondary" color={colors.warning}>
        {getErrorText(write.rejectionCode)}
      </Typography>
      <View style={containerPresets.row}>
        <Button
          isCompact
          variant="secondary"
          label={t('sync.discard')}
          onPress={discardWrite}
          style={containerPresets.fill}
        />
        {!FINAL_REJECTION_CODES.includes(write.rejectionCode) && (
          <Button
            isCompact
            label={t('common.retry')}
            onPress={() => guardStorage(writeQueue.retryWrite(write))}
            style={containerPresets.fill}
          />
        )}
      </View>
    </Card>
  );
}
