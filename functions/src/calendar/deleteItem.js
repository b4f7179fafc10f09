import { COLLECTIONS } from '../domain/documents.js';
import { runUserTransaction } from '../store/userTransaction.js';

function buildCheckRemovalChanges({ id, days }, itemId) {
  const dates = Object.keys(days).filter((date) => days[date][itemId]);
  const patch = { days: Object.fromEntries(dates.map((date) => [date, { [itemId]: null }])) };
  return dates.length > 0 ? [{ collection: COLLECTIONS.itemChecks, id, patch }] : [];
}

/** Deletes a calendar item with all of its checks. */
export async function deleteItem({ firestore }, { uid, body: { itemId } }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const monthDocuments = await reader.listDocuments({ collection: COLLECTIONS.itemChecks });
    return [
      { collection: COLLECTIONS.calendarItems, id: itemId, patch: null },
      ...monthDocuments.flatMap((monthDocument) => buildCheckRemovalChanges(monthDocument, itemId)),
    ];
  });
  return { changes };
}
