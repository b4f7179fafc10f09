import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceDate } from '@/shared/utils/device';
import { buildItemCheckChange, buildItemPatch } from '@morrow/functions/domain/calendarItems';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

function buildItemWrite(item, patch) {
  const change = { collection: COLLECTIONS.calendarItems, id: item.id, patch };
  return { changes: [change], summary: item.name };
}

/** Returns functions that queue a write to an item and resolve to whether it is stored. */
export function useItemActions() {
  const enqueueWrite = useEnqueueWrite();

  return {
    updateItem(item, fields) {
      return enqueueWrite(buildItemWrite(item, buildItemPatch(item, fields, getDeviceDate())));
    },
    deleteItem(item) {
      const call = { name: 'deleteItem', body: { itemId: item.id } };
      return enqueueWrite({ ...buildItemWrite(item, null), call });
    },
    checkItem(item, { date, done }) {
      const body = { itemId: item.id, date, done, at: new Date().toISOString() };
      return enqueueWrite({
        call: { name: 'checkItem', body },
        changes: [buildItemCheckChange(body)],
        summary: item.name,
      });
    },
  };
}
