import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components';
import { getErrorText } from '@/shared/utils/getErrorText';

/** Explains why a purchase or restore `mutation` left the app locked. A cancellation is silent. */
export function PurchaseNotice({ mutation: { error, data: billingState } }) {
  const { t } = useTranslation();

  if (error) return <Notice message={getErrorText(error.code, 'subscription')} />;
  if (!billingState) return null;
  if (billingState.status === 'pending') {
    return <Notice icon={Hourglass} message={t('subscription.paywall.pending')} />;
  }
  return <Notice message={t('subscription.paywall.noSubscription')} />;
}
