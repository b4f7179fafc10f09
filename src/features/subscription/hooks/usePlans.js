import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '@/services/ServicesContext';

/** Returns the store's plans and the selected one, which is the first until the user picks. */
export function usePlans() {
  const { billing } = useServices();
  const [selectedPlanId, selectPlan] = useState();
  const plansQuery = useQuery({
    queryKey: ['plans'],
    queryFn: billing.getPlans,
    networkMode: 'always',
    refetchOnReconnect: true,
    retry: false,
    // Trial eligibility changes with each purchase, so a cached result is never shown.
    gcTime: 0,
  });

  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  return { plansQuery, plans, selectedPlan, selectPlan };
}
