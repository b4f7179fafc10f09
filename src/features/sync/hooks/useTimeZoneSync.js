import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { getDeviceTimeZone } from '@/shared/utils/device';

/** Keeps `User.timezone` equal to the device's time zone. */
export function useTimeZoneSync() {
  const user = useUser();
  const updateUser = useUpdateUser();

  useForegroundEffect(() => {
    const timezone = getDeviceTimeZone();
    if (timezone !== user.timezone) updateUser({ timezone });
  });
}
