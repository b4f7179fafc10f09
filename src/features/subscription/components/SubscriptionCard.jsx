import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '@/shared/components';
import { useClock } from '@/shared/hooks/useClock';
import { useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { getSubscriptionState } from '@morrow/functions/domain/users';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const user = useUser();
  const state = useClock((now) => getSubscriptionState(user, now));
  const date = formatDate(getDeviceDate(user.entitledUntilMs), 'dayMonthYear');

  return (
    <Card tint={colors.accent}>
      <ListRow
        isFlush
        isIconFilled
        icon={Sunrise}
        color={colors.accent}
        title={t(`subscription.states.${state}.title`)}
        subtitle={t(`subscription.states.${state}.subtitle`, { date })}
      />
    </Card>
  );
}
