import { getDeviceWeightUnit } from '@/shared/utils/device';
import { useUser } from './useUser';

/** @returns {'kg' | 'lb'} */
export function useWeightUnit() {
  return useUser().weightUnit ?? getDeviceWeightUnit();
}
