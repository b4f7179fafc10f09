import { useServices } from '@/services/ServicesContext';
import { StateControl } from '../StateControl';
import { useDevCommand } from '../useDevCommand';

export function BillingSection() {
  const { billing } = useServices();
  const runDevCommand = useDevCommand();

  return (
    <>
      <StateControl
        title="Subscription"
        store={billing.store}
        field="state"
        options={{ None: 'none', Trial: 'trial', Active: 'active', Expired: 'expired' }}
        onChange={(state) => runDevCommand('setSubscription', { state })}
      />
      <StateControl
        title="Next purchase"
        store={billing.store}
        field="outcome"
        options={{ Succeeds: 'success', Cancelled: 'cancellation', Fails: 'failure' }}
      />
    </>
  );
}
