import { generateReply } from './generateReply.js';
import { ApiError } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getReplyId } from '../domain/entries.js';
import { buildSearchTerms } from '../domain/searchTerms.js';
import { describeError } from '../logging/describeError.js';
import { enqueueAnalysis } from '../memory/enqueueAnalysis.js';
import { createUserReader } from '../store/userReader.js';
import { runUserTransaction } from '../store/userTransaction.js';

function isAwaitingReply(entry) {
  return entry?.status === 'pending' || entry?.status === 'failed';
}

function buildEntryChange(id, patch) {
  return { collection: COLLECTIONS.entries, id, patch };
}

function buildReplyChanges({ entry, reply, coachStyle }) {
  return [
    buildEntryChange(entry.id, { status: 'sent', failureCode: null, isCrisis: reply.isCrisis }),
    buildEntryChange(getReplyId(entry.id), {
      ...reply,
      // Sorts directly after its entry, however late the reply is generated.
      createdAt: new Date(Date.parse(entry.createdAt) + 1).toISOString(),
      localDate: entry.localDate,
      author: 'coach',
      kind: 'text',
      coachStyleAtTime: coachStyle,
      status: 'sent',
      replyToId: entry.id,
      searchTerms: buildSearchTerms(reply),
    }),
  ];
}

/** Resolves to the changes that store the reply to `entry`, or that mark `entry` as failed. */
async function attemptReply(dependencies, { user, entry, now, sendChunk }) {
  try {
    const reply = await generateReply(dependencies, { user, entry, now, sendChunk });
    return buildReplyChanges({ entry, reply, coachStyle: user.coachStyle });
  } catch (error) {
    dependencies.logger.warn('Reply generation failed', describeError(error));
    const failureCode = error instanceof ApiError ? error.code : 'model_unavailable';
    return [buildEntryChange(entry.id, { status: 'failed', failureCode })];
  }
}

async function readEntryAsChange(reader, id) {
  return buildEntryChange(id, await reader.getDocument(COLLECTIONS.entries, id));
}

/**
 * Replies to `body.entryId`, and responds with the stored entry and reply. Of overlapping calls,
 * the first to finish stores its reply. A reply to text that was edited or deleted meanwhile is
 * discarded.
 */
export async function streamCoachReply(dependencies, { uid, user, body, now, sendChunk }) {
  const { entryId } = body;
  const reader = createUserReader(dependencies.firestore, uid);
  const entry = await reader.getDocument(COLLECTIONS.entries, entryId);

  if (isAwaitingReply(entry)) {
    const changes = await attemptReply(dependencies, { user, entry, now, sendChunk });
    await runUserTransaction(dependencies.firestore, uid, async ({ getDocument }) => {
      const currentEntry = await getDocument(COLLECTIONS.entries, entryId);
      return isAwaitingReply(currentEntry) && currentEntry.text === entry.text ? changes : [];
    });
  }

  const [entryChange, replyChange] = await Promise.all([
    readEntryAsChange(reader, entryId),
    readEntryAsChange(reader, getReplyId(entryId)),
  ]);
  if (entryChange.patch?.status === 'sent') {
    await enqueueAnalysis(dependencies, { uid, entry: entryChange.patch });
  }
  return { changes: [entryChange, replyChange] };
}
