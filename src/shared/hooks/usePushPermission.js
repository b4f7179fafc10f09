import { useServices } from '@/services/ServicesContext';
import { useDeviceStatus } from './useDeviceStatus';

/** `permission` is undefined until it is read. `requestPermission` resolves to the new one. */
export function usePushPermission() {
  const { push } = useServices();
  const { data: permission, refetch } = useDeviceStatus('pushPermission', push.getPermission);

  async function requestPermission() {
    await push.requestPermission();
    return (await refetch()).data;
  }

  return { permission, requestPermission };
}
