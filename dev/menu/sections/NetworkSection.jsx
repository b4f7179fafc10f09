import { useServices } from '@/services/ServicesContext';
import { StateControl } from '../StateControl';

export function NetworkSection() {
  const { network, signIn } = useServices();
  const failureOptions = { Works: false, Fails: true };

  return (
    <>
      <StateControl
        title="Network"
        store={network.store}
        field="isOnline"
        options={{ Online: true, Offline: false }}
      />
      <StateControl
        title="Language model"
        store={network.store}
        field="isModelFailing"
        options={failureOptions}
      />
      <StateControl
        title="Sign-in"
        store={signIn.store}
        field="isFailing"
        options={failureOptions}
      />
    </>
  );
}
