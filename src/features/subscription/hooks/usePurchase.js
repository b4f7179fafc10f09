import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/services/ServicesContext';
import { useSession } from '@/storage/SessionContext';

/** Returns the mutations that buy a plan and restore a purchase. Both end with server verification. */
export function usePurchase() {
  const { billing } = useServices();
  const { callRoute } = useSession();

  async function verifyProof(proof) {
    if (proof) await callRoute('verifyPurchase', proof);
  }

  return {
    purchase: useMutation({ mutationFn: (planId) => billing.purchase(planId).then(verifyProof) }),
    restore: useMutation({ mutationFn: () => billing.restore().then(verifyProof) }),
  };
}
