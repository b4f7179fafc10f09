import { useServices } from '@/services/ServicesContext';
import { StateControl } from '../StateControl';

export function DeviceSection() {
  const { deviceLock } = useServices();
  return (
    <StateControl
      title="Biometrics or passcode"
      store={deviceLock.store}
      field="result"
      options={{ Succeeds: 'success', Fails: 'failure', 'Not set up': 'unavailable' }}
    />
  );
}
