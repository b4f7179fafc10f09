import { useQuery } from '@tanstack/react-query';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/storage/SessionContext';
import { verifyBillingState } from '../services/verifyBillingState';

/**
 * Returns the query that verifies the account's purchases and the one in this phone's store account,
 * and so updates the cached user. While `isEnabled`, it runs on mount, foreground and reconnect.
 */
export function useSubscriptionCheck({ isEnabled = true } = {}) {
  const { billing } = useServices();
  const session = useSession();

  return useQuery({
    queryKey: ['subscriptionCheck'],
    async queryFn() {
      await session.callRoute('refreshSubscription');
      return verifyBillingState(session, await billing.getState());
    },
    enabled: isEnabled,
    staleTime: 0,
    retry: false,
  });
}
