import { generateReply, reassessReply } from './generateReply.js';
import { loadExchange } from './loadExchange.js';
import { ApiError } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getReplyId } from '../domain/entries.js';
import { buildSearchTerms } from '../domain/searchTerms.js';
import { describeError } from '../logging/describeError.js';
import { enqueueAnalysis, isAnalyzable } from '../memory/enqueueAnalysis.js';
import { createUserReader } from '../store/userReader.js';
import { runUserTransaction } from '../store/userTransaction.js';

function isAwaitingReply(entry) {
  return entry?.status === 'pending' || entry?.status === 'failed';
}

function buildEntryChange(id, patch) {
  return { collection: COLLECTIONS.entries, id, patch };
}

export function buildReplyChanges({ entry, reply, coachStyle }) {
  return [
    buildEntryChange(entry.id, { status: 'sent', failureCode: null, isCrisis: reply.isCrisis }),
    buildEntryChange(getReplyId(entry.id), {
      text: reply.text,
      isCrisis: reply.isCrisis,
      context: reply.context ?? null,
      // Sorts directly after its entry, however late the reply is generated.
      createdAt: new Date(Date.parse(entry.createdAt) + 1).toISOString(),
      localDate: entry.localDate,
      author: 'coach',
      kind: 'text',
      coachStyleAtTime: coachStyle,
      status: 'sent',
      replyToId: entry.id,
      isAwaitingAnalysis: !reply.isCrisis && isAnalyzable(entry),
      searchTerms: buildSearchTerms(reply),
    }),
  ];
}

/** Resolves to the changes that store the reply to `entry`, or that mark `entry` as failed. */
async function attemptReply(dependencies, request) {
  const { user, entry, storedReply } = request;
  const resolveReply = storedReply && !storedReply.isCrisis ? reassessReply : generateReply;
  try {
    const reply = await resolveReply(dependencies, request);
    if (!reply) return [buildEntryChange(entry.id, { status: 'sent', failureCode: null })];
    return buildReplyChanges({ entry, reply, coachStyle: user.coachStyle });
  } catch (error) {
    dependencies.logger.warn('Reply generation failed', describeError(error));
    const failureCode = error instanceof ApiError ? error.code : 'model_unavailable';
    return [buildEntryChange(entry.id, { status: 'failed', failureCode })];
  }
}

/**
 * Replies to `body.entryId`, and responds with the stored entry and reply. Of overlapping calls,
 * the first to finish stores its reply. A reply to text that was edited or deleted meanwhile is
 * discarded.
 */
export async function streamCoachReply(dependencies, { uid, user, body, now, sendChunk }) {
  const { entryId } = body;
  const reader = createUserReader(dependencies.firestore, uid);
  const { entry, reply: storedReply } = await loadExchange(reader, entryId);

  if (isAwaitingReply(entry)) {
    const changes = await attemptReply(dependencies, { user, entry, storedReply, now, sendChunk });
    await runUserTransaction(dependencies.firestore, uid, async ({ getDocument }) => {
      const currentEntry = await getDocument(COLLECTIONS.entries, entryId);
      return isAwaitingReply(currentEntry) && currentEntry.text === entry.text ? changes : [];
    });
  }

  const stored = await loadExchange(reader, entryId);
  if (stored.entry?.status === 'sent') {
    await enqueueAnalysis(dependencies, { uid, entry: stored.entry });
  }
  return {
    changes: [
      buildEntryChange(entryId, stored.entry),
      buildEntryChange(getReplyId(entryId), stored.reply),
    ],
  };
}
