import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { openStoreSubscriptions } from '../services/openStoreSubscriptions';

/** `reason` is a result of `getLockReason`. */
export function LockReasonNotice({ reason, onRetry }) {
  const { t } = useTranslation();
  const { subscriptionStore } = useUser();

  const propsByReason = {
    offline: { icon: CloudOff },
    checkFailed: { actionLabel: t('common.retry'), onAction: onRetry },
    paymentFailed: {
      icon: CreditCard,
      actionLabel: t('subscription.paywall.updatePayment'),
      onAction: () => openStoreSubscriptions(subscriptionStore),
    },
  };

  return <Notice message={t(`subscription.lockReasons.${reason}`)} {...propsByReason[reason]} />;
}
