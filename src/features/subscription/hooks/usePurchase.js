import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/services/ServicesContext';
import { useUser } from '@/shared/hooks/useUser';
import { useSession } from '@/storage/SessionContext';
import { verifyBillingState } from '../services/verifyBillingState';

/** Returns the mutations that buy a plan and restore a purchase. Both end with server verification. */
export function usePurchase() {
  const { billing } = useServices();
  const session = useSession();
  const { storeAccountToken } = useUser();
  const verifyState = (billingState) => verifyBillingState(session, billingState);

  return {
    purchase: useMutation({
      mutationFn: (planId) => billing.purchase(planId, storeAccountToken).then(verifyState),
    }),
    restore: useMutation({ mutationFn: () => billing.restore().then(verifyState) }),
  };
}
