import { useTranslation } from 'react-i18next';
import { useToday } from '@/shared/hooks/useClock';
import { useUser } from '@/shared/hooks/useUser';
import { formatDate, formatInstantTime } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';

export function useLastSyncText() {
  const { t } = useTranslation();
  const today = useToday();
  const { lastHealthSyncAt } = useUser();
  if (!lastHealthSyncAt) return t('health.lastSync.never');

  const date = getDeviceDate(lastHealthSyncAt);
  return t(date === today ? 'health.lastSync.today' : 'health.lastSync.earlier', {
    date: formatDate(date, 'dayMonthYear'),
    time: formatInstantTime(lastHealthSyncAt),
  });
}
