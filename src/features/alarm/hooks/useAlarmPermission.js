import { useServices } from '@/services/ServicesContext';
import { useDeviceStatus } from '@/shared/hooks/useDeviceStatus';

/** Like `usePushPermission`, for the system alarm. */
export function useAlarmPermission() {
  const { systemAlarm } = useServices().push;
  const { data, refetch } = useDeviceStatus('alarmPermission', systemAlarm.getPermission);

  return {
    permission: data,
    requestPermission: () => systemAlarm.requestPermission().then(() => refetch()),
  };
}
