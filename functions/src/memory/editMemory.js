import { buildFactChanges, loadFacts } from './factStore.js';
import { buildTombstoneChange } from './forgottenFacts.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { applyFactEdit, buildFactRemovalChange } from '../domain/facts.js';
import { buildDismissalChange } from '../domain/suggestions.js';
import { buildTagCorrectionChange } from '../domain/tags.js';
import { runUserTransaction } from '../store/userTransaction.js';

export async function editFact({ firestore }, { uid, body, now }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const facts = await loadFacts(reader);
    const index = facts.findIndex(({ id }) => id === body.factId);
    if (index === -1) {
      const message = `factId ${body.factId} does not exist`;
      throw new ApiError(HTTP_STATUS.notFound, 'invalid_request', message);
    }

    const fact = facts[index];
    return [
      ...buildFactChanges(facts, facts.with(index, applyFactEdit(fact, body))),
      ...(body.text === fact.text ? [] : [buildTombstoneChange(fact, now)]),
    ];
  });
  return { changes };
}

export async function forgetFact({ firestore }, { uid, body, now }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const fact = (await loadFacts(reader)).find(({ id }) => id === body.factId);
    // A missing fact can be awaiting extraction from an edited entry.
    if (!fact) return [buildTombstoneChange({ id: body.factId }, now)];
    return [buildFactRemovalChange(fact), buildTombstoneChange(fact, now)];
  });
  return { changes };
}

export async function correctDayTag({ firestore }, { uid, body }) {
  const changes = await runUserTransaction(firestore, uid, () => [buildTagCorrectionChange(body)]);
  return { changes };
}

export async function dismissSuggestion({ firestore }, { uid, body }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const reply = await reader.getDocument(COLLECTIONS.entries, body.replyId);
    return reply?.suggestions ? [buildDismissalChange(body)] : [];
  });
  return { changes };
}
