import { useServices } from '@/services/ServicesContext';
import { Button } from '@/shared/components';
import { StateControl } from '../StateControl';

export function HealthSection({ onClose }) {
  const { store } = useServices().health;

  function requestRationale() {
    onClose();
    store.setState((state) => ({ rationaleRequestCount: state.rationaleRequestCount + 1 }));
  }

  return (
    <>
      <StateControl
        title="Health permission, from the next sync"
        store={store}
        field="access"
        options={{
          All: 'granted',
          Activity: 'partial',
          Denied: 'denied',
          'No store': 'unavailable',
        }}
      />
      <StateControl
        title="Health reads"
        store={store}
        field="readOutcome"
        options={{ Data: 'data', Empty: 'empty', Fail: 'failure' }}
      />
      <Button
        isCompact
        variant="secondary"
        label="Open from Health Connect's privacy link"
        onPress={requestRationale}
      />
    </>
  );
}
