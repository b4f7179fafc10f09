import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow } from '@/shared/components';
import { useClock } from '@/shared/hooks/useClock';
import { useIsEntitled, useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { openStoreSubscriptions } from '../services/openStoreSubscriptions';
import { getSubscriptionStatus } from '../utils/getSubscriptionStatus';

const DEFAULT_APPEARANCE = { icon: Sunrise, color: colors.accent };
const PAYMENT_FAILED_APPEARANCE = { icon: CreditCard, color: colors.danger };

export function SubscriptionCard() {
  const { t } = useTranslation(undefined, { keyPrefix: 'subscription' });
  const navigation = useNavigation();
  const user = useUser();
  const isEntitled = useIsEntitled();
  const status = useClock((now) => getSubscriptionStatus(user, now));

  const { periodEndsAt, renewalState, subscriptionStore } = user;
  const date = periodEndsAt && formatDate(getDeviceDate(periodEndsAt), 'dayMonthYear');
  const { icon, color } =
    renewalState === 'paymentFailed' ? PAYMENT_FAILED_APPEARANCE : DEFAULT_APPEARANCE;

  return (
    <Card tint={color}>
      <ListRow
        isFlush
        isIconFilled
        icon={icon}
        color={color}
        title={t(`statuses.${status}.title`)}
        subtitle={t(`statuses.${status}.subtitle`, { date })}
      />
      {!isEntitled && (
        <Button
          isCompact
          variant="sunrise"
          label={t('seePlans')}
          onPress={() => navigation.popTo('Paywall')}
        />
      )}
      {subscriptionStore && (
        <Button
          isCompact
          role="link"
          variant="secondary"
          icon={ExternalLink}
          label={t(`manageIn.${subscriptionStore}`)}
          onPress={() => openStoreSubscriptions(subscriptionStore)}
        />
      )}
    </Card>
  );
}
