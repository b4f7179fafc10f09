import { useUser } from '@/shared/hooks/useUser';
import { getDeviceCountry } from '@/shared/utils/device';
import { getCrisisContacts } from '../utils/crisisLines';

/** Returns the `{ country, lines, emergencyNumber }` of the chosen country, or else the device's. */
export function useCrisisContacts() {
  const country = useUser().crisisCountry ?? getDeviceCountry();
  return { country, ...getCrisisContacts(country) };
}
