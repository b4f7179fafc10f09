import uuid from 'react-native-uuid';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceDate } from '@/shared/utils/device';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/**
 * Returns a function that queues a new item, starting today by default, and resolves to whether it
 * is stored.
 */
export function useCreateItem() {
  const enqueueWrite = useEnqueueWrite();

  return function createItem({ id = uuid.v4(), ...fields }) {
    const patch = { startDate: getDeviceDate(), createdAt: new Date().toISOString(), ...fields };
    return enqueueWrite({
      changes: [{ collection: COLLECTIONS.calendarItems, id, patch }],
      summary: fields.name,
    });
  };
}
