import { useTranslation } from 'react-i18next';
import { NavigationBar, PageHeading, Screen, Section, showToast } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { ConnectHealthButton } from '../components/ConnectHealthButton';
import { ConnectionCard } from '../components/ConnectionCard';
import { LatestValueList } from '../components/LatestValueList';
import { useSyncResult } from '../hooks/useHealthSync';
import { getConnectionState } from '../utils/getConnectionState';
import { getStoreText } from '../utils/getStoreText';

const SYNCED_STATES = ['connected', 'partial'];
const DISCONNECTED_STATES = ['unavailable', 'unlinked', 'noData'];

export function HealthStatusScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const syncResult = useSyncResult();
  const connectionState = syncResult ? getConnectionState(syncResult) : 'checking';

  function announceResult(newResult) {
    const newState = getConnectionState(newResult);
    const successKey = isOnline ? 'health.synced' : 'health.syncedOffline';
    showToast(t(SYNCED_STATES.includes(newState) ? successKey : `health.states.${newState}.title`));
  }

  return (
    <Screen
      header={<NavigationBar />}
      footer={
        <ConnectHealthButton
          label={t(
            DISCONNECTED_STATES.includes(connectionState) ? 'health.connect' : 'health.resync',
          )}
          onSynced={announceResult}
        />
      }
    >
      <PageHeading title={t('health.title')} subtitle={getStoreText('health.subtitle')} />
      <ConnectionCard connectionState={connectionState} />
      <Section title={t('health.latestValues')}>
        <LatestValueList outcomes={syncResult?.outcomes} />
      </Section>
    </Screen>
  );
}
