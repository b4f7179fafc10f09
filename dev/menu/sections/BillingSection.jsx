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
        options={{
          Paid: 'success',
          Cancelled: 'cancellation',
          Pending: 'pending',
          Fails: 'failure',
        }}
      />
      <StateControl
        title="Store"
        store={billing.store}
        field="isAvailable"
        options={{ Available: true, Unavailable: false }}
      />
    </>
  );
}
