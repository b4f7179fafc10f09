import { useEffect } from 'react';
import { useServices } from '@/services/ServicesContext';
import { useClock } from '@/shared/hooks/useClock';
import { useUser } from '@/shared/hooks/useUser';
import { useSubscriptionCheck } from './useSubscriptionCheck';
import { getSubscriptionStatus } from '../utils/getSubscriptionStatus';

/** Verifies the subscription when the store reports a change, and while a renewal is due. */
export function useSubscriptionSync() {
  const { billing } = useServices();
  const user = useUser();
  const isRenewalDue = useClock((now) => getSubscriptionStatus(user, now) === 'renewalDue');
  const { refetch } = useSubscriptionCheck({ isEnabled: isRenewalDue });

  useEffect(() => billing.addEntitlementListener(() => refetch()), [billing, refetch]);
}
