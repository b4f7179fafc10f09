import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { useLastSyncText } from '../hooks/useLastSyncText';

export function HealthSettingsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lastSyncText = useLastSyncText();

  return (
    <ListRow
      {...METRIC_STYLES.heartRate}
      title={t('health.title')}
      subtitle={lastSyncText}
      onPress={() => navigation.navigate('HealthStatus')}
    />
  );
}
