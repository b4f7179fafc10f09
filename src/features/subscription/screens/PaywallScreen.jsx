import { useQuery } from '@tanstack/react-query';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@/features/legal/components/LegalLinks';
import { useServices } from '@/services/ServicesContext';
import {
  Button,
  IconButton,
  NavigationBar,
  Notice,
  Screen,
  Skeleton,
  Sunrise,
} from '@/shared/components';
import { getErrorText } from '@/shared/utils/getErrorText';
import { PaywallPitch } from '../components/PaywallPitch';
import { PlanPicker } from '../components/PlanPicker';
import { usePurchase } from '../hooks/usePurchase';
import { formatPlanPrice } from '../utils/plans';

export function PaywallScreen({ navigation }) {
  const { t } = useTranslation();
  const { billing } = useServices();
  const insets = useSafeAreaInsets();
  const pictureHeight = useWindowDimensions().height > 700 ? 156 : 76;
  const { purchase, restore } = usePurchase();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: billing.getPlans,
    networkMode: 'always',
    staleTime: 0,
  });
  const [selectedPlanId, setSelectedPlanId] = useState();

  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const hasTrial = plan?.isTrialEligible ?? false;
  const isBusy = purchase.isPending || restore.isPending;
  const latestAction = purchase.submittedAt > restore.submittedAt ? purchase : restore;

  const header = (
    <View style={{ height: pictureHeight }}>
      <NavigationBar
        leading={
          <IconButton
            icon={X}
            label={t('common.close')}
            onPress={() => navigation.navigate('Settings')}
          />
        }
        trailing={
          <Button
            isCompact
            variant="plain"
            label={t('subscription.paywall.restore')}
            isDisabled={isBusy}
            isLoading={restore.isPending}
            onPress={restore.mutate}
          />
        }
      />
    </View>
  );
  const footer = (
    <>
      {latestAction.isError && (
        <Notice message={getErrorText(latestAction.error.code, 'subscription')} />
      )}
      {latestAction === restore && restore.isSuccess && (
        <Notice message={t('subscription.paywall.nothingToRestore')} />
      )}
      <Button
        variant="sunrise"
        label={t(`subscription.paywall.${hasTrial ? 'startTrial' : 'subscribe'}`)}
        isDisabled={!plan || isBusy}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(plan.id)}
      />
      <LegalLinks
        note={
          plan &&
          t(`subscription.paywall.${hasTrial ? 'trialTerms' : 'terms'}`, {
            price: formatPlanPrice(plan),
          })
        }
      />
    </>
  );

  return (
    <Screen
      header={header}
      footer={footer}
      backdrop={
        <Sunrise horizonY={insets.top + pictureHeight * 0.76} sunRadius={pictureHeight * 0.31} />
      }
    >
      {plansQuery.isPending ? (
        <Skeleton heights={[210, 76, 76]} />
      ) : (
        <PaywallPitch hasTrial={hasTrial} />
      )}
      {plan && <PlanPicker plans={plans} selectedPlan={plan} onSelect={setSelectedPlanId} />}
      {plansQuery.isError && (
        <Notice
          message={t('subscription.paywall.plansFailed')}
          actionLabel={t('common.retry')}
          onAction={plansQuery.refetch}
        />
      )}
    </Screen>
  );
}
