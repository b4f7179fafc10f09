import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { assertDateHasStarted } from '../domain/assertDateHasStarted.js';
import { buildItemCheckChange } from '../domain/calendarItems.js';
import { COLLECTIONS } from '../domain/documents.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Stores an ItemCheck. Of two for the same item and date, the one with the later `at` wins. */
export async function checkItem({ firestore }, { uid, body, now }) {
  const { itemId, date } = body;
  assertDateHasStarted(date, now);

  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const [item, checksByDate] = await Promise.all([
      reader.getDocument(COLLECTIONS.calendarItems, itemId),
      reader.getDays(COLLECTIONS.itemChecks, { startDate: date, endDate: date }),
    ]);
    if (!item) {
      throw new ApiError(HTTP_STATUS.notFound, 'invalid_request', `No item has the id ${itemId}`);
    }

    const storedCheck = checksByDate[date]?.[itemId];
    return [buildItemCheckChange(storedCheck?.at > body.at ? { ...body, ...storedCheck } : body)];
  });
  return { changes };
}
