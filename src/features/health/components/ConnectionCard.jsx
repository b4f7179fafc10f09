import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useServices } from '@/services/ServicesContext';
import { Button, Card, ListRow, showToast, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useLastSyncText } from '../hooks/useLastSyncText';
import { getStoreText } from '../utils/getStoreText';

const STATE_STYLES = {
  checking: { color: colors.textSecondary },
  unlinked: { color: colors.textSecondary },
  // Health Connect can be installed, but Apple Health cannot.
  unavailable: { color: colors.warning, hasStoreLink: Platform.OS === 'android' },
  noData: { color: colors.warning, hasStoreLink: true },
  failed: { color: colors.warning },
  partial: { color: colors.success, hasStoreLink: true },
  connected: { color: colors.success },
};

export function ConnectionCard({ connectionState }) {
  const { t } = useTranslation();
  const { health } = useServices();
  const lastSyncText = useLastSyncText();
  const { color, hasStoreLink } = STATE_STYLES[connectionState];

  return (
    <Card tint={color}>
      <ListRow
        isFlush
        icon={HeartPulse}
        color={color}
        title={t(`health.states.${connectionState}.title`)}
        subtitle={lastSyncText}
      />
      <Typography preset="secondary">
        {getStoreText(`health.states.${connectionState}.advice`)}
      </Typography>
      {hasStoreLink && (
        <Button
          isCompact
          variant="secondary"
          label={getStoreText('health.openStore')}
          onPress={() => health.openSettings().catch(() => showToast(t('health.connectFailed')))}
        />
      )}
    </Card>
  );
}
