import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LegalLinks } from '@/features/legal/components/LegalLinks';
import { Button, Notice, Skeleton, Typography } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { spacing } from '@/shared/theme';
import { LockReasonNotice } from '../components/LockReasonNotice';
import { PaywallFrame } from '../components/PaywallFrame';
import { PaywallPitch } from '../components/PaywallPitch';
import { PlanPicker } from '../components/PlanPicker';
import { PurchaseNotice } from '../components/PurchaseNotice';
import { usePlans } from '../hooks/usePlans';
import { usePurchase } from '../hooks/usePurchase';
import { useSubscriptionCheck } from '../hooks/useSubscriptionCheck';
import { getLockReason } from '../utils/getLockReason';
import { formatPlanPrice } from '../utils/plans';

export function PaywallScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const check = useSubscriptionCheck();
  const { plansQuery, plans, selectedPlan, selectPlan } = usePlans();
  const { purchase, restore } = usePurchase();

  // No plan is offered until the server has checked for a payment that it has not been told of.
  const isChecking = check.isFetching && !check.isFetchedAfterMount;
  if (isChecking || plansQuery.isPending) {
    return (
      <PaywallFrame>
        <Typography preset="lead" isCentered>
          {t('subscription.paywall.checking')}
        </Typography>
        <Skeleton heights={[252, 76, 76, 56]} />
      </PaywallFrame>
    );
  }

  const hasTrial = selectedPlan?.isTrialEligible ?? false;
  const lockReason = getLockReason(user, check);
  const isBusy = purchase.isPending || restore.isPending;
  const terms =
    selectedPlan &&
    t(`subscription.paywall.${hasTrial ? 'trialTerms' : 'terms'}`, {
      price: formatPlanPrice(selectedPlan),
    });

  const restoreButton = (
    <Button
      isCompact
      variant="plain"
      label={t('subscription.paywall.restore')}
      isDisabled={isBusy}
      isLoading={restore.isPending}
      onPress={() => restore.mutate()}
      style={styles.restoreButton}
    />
  );
  const footer = (
    <>
      <PurchaseNotice mutation={purchase.submittedAt > restore.submittedAt ? purchase : restore} />
      <Button
        variant="sunrise"
        label={t(`subscription.paywall.${hasTrial ? 'startTrial' : 'subscribe'}`)}
        isDisabled={!selectedPlan || isBusy}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(selectedPlan.id)}
      />
      <LegalLinks note={terms} />
    </>
  );
  const plansNotice = !selectedPlan && (
    <Notice
      message={t('subscription.paywall.plansFailed')}
      actionLabel={t('common.retry')}
      onAction={() => plansQuery.refetch()}
    />
  );

  return (
    <PaywallFrame action={restoreButton} footer={footer}>
      <PaywallPitch hasTrial={hasTrial} hasRows={!lockReason && !plansNotice}>
        {lockReason && <LockReasonNotice reason={lockReason} onRetry={() => check.refetch()} />}
        {plansNotice}
      </PaywallPitch>
      {selectedPlan && (
        <PlanPicker plans={plans} selectedPlan={selectedPlan} onSelect={selectPlan} />
      )}
    </PaywallFrame>
  );
}

const styles = StyleSheet.create({
  restoreButton: { marginRight: -spacing.md },
});
