import { isAnalyzable } from './enqueueAnalysis.js';
import { buildFactChanges, loadFacts } from './factStore.js';
import { removeSource } from './mergeFacts.js';
import { buildTagRemovalChanges } from './tagChanges.js';
import { COLLECTIONS } from '../domain/documents.js';
import { getReplyId } from '../domain/entries.js';
import { isCurrentFact } from '../domain/facts.js';

/**
 * Resolves to the changes that remove the facts, tags and suggestions drawn from `entry`. They can
 * patch its reply, so they precede any change that deletes the reply.
 *
 * @param {import('../domain/entries.js').Entry} [editedEntry] The new revision, if `entry` is edited
 *   and not deleted. Facts whose state extraction cannot rebuild then stay until it is analysed.
 */
export async function buildAnalysisRemovalChanges(reader, entry, editedEntry) {
  const [facts, tagChanges, reply] = await Promise.all([
    loadFacts(reader),
    buildTagRemovalChanges(reader, entry),
    reader.getDocument(COLLECTIONS.entries, getReplyId(entry.id)),
  ]);
  const isAwaitingAnalysis = Boolean(editedEntry) && isAnalyzable(editedEntry);
  const isExempt = (fact) => isAwaitingAnalysis && (fact.isEdited || !isCurrentFact(fact));
  const replyPatch = { suggestions: null, isAwaitingAnalysis };

  return [
    ...buildFactChanges(facts, removeSource(facts, entry.id, isExempt)),
    ...tagChanges,
    ...(reply ? [{ collection: COLLECTIONS.entries, id: reply.id, patch: replyPatch }] : []),
  ];
}
