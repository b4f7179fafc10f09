import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { colors } from '@/shared/theme';
import { MessageView } from './MessageView';
import { Skeleton } from './Skeleton';

/** Renders `children` when `query.status` is `ready`, and otherwise the matching state. */
export function QueryBoundary({ query, skeleton = <Skeleton />, children }) {
  const { t } = useTranslation();

  switch (query.status) {
    case 'loading':
      return skeleton;
    case 'offline':
      return (
        <MessageView
          icon={WifiOff}
          color={colors.sleep}
          title={t('common.offline.title')}
          message={t('common.offline.message')}
        />
      );
    case 'error':
      return (
        <MessageView
          icon={CloudAlert}
          color={colors.danger}
          title={t('common.loadError.title')}
          message={t('common.loadError.message')}
          actionLabel={t('common.retry')}
          onAction={query.refetch}
        />
      );
    default:
      return children;
  }
}
