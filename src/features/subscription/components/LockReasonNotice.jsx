import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { openStoreSubscriptions } from '../services/openStoreSubscriptions';

/** Explains the paywall to a user who may already be paying. `check` is `useSubscriptionCheck()`. */
export function LockReasonNotice({ check }) {
  const { t } = useTranslation();
  const { renewalState, subscriptionStore } = useUser();

  if (check.isPaused) return <Notice icon={CloudOff} message={t('subscription.paywall.offline')} />;
  if (check.error?.code === 'purchase_in_use') {
    return <Notice message={t('subscription.errors.purchase_in_use')} />;
  }
  if (renewalState === 'paymentFailed') {
    return (
      <Notice
        icon={CreditCard}
        message={t('subscription.paywall.paymentFailed')}
        actionLabel={t(`subscription.manageIn.${subscriptionStore}`)}
        onAction={() => openStoreSubscriptions(subscriptionStore)}
      />
    );
  }
  if (renewalState === 'renewing' && check.isError) {
    return (
      <Notice
        message={t('subscription.paywall.checkFailed')}
        actionLabel={t('common.retry')}
        onAction={() => check.refetch()}
      />
    );
  }
  return null;
}
