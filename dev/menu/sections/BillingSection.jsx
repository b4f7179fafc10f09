import { useServices } from '@/services/ServicesContext';
import { useUserQuery } from '@/shared/hooks/useUser';
import { useSession } from '@/storage/SessionContext';
import { StateControl } from '../StateControl';
import { useDevCommand } from '../useDevCommand';

/** Shows the account's state, which the fake store does not know for a seeded account. */
function SubscriptionControl({ store }) {
  const runDevCommand = useDevCommand();

  return (
    <StateControl
      title="Subscription"
      store={store}
      field="state"
      options={{ None: 'none', Trial: 'trial', Active: 'active', Expired: 'expired' }}
      value={useUserQuery().data?.subscriptionState}
      onChange={(state) => runDevCommand('setSubscription', { state })}
    />
  );
}

export function BillingSection() {
  const { billing } = useServices();
  const session = useSession();

  return (
    <>
      {session && <SubscriptionControl store={billing.store} />}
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
