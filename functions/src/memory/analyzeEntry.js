import { randomUUID } from 'node:crypto';
import { getRevision } from './enqueueAnalysis.js';
import { buildFactChanges, loadFacts } from './factStore.js';
import { isForgotten, loadTombstones } from './forgottenFacts.js';
import { mergeFacts } from './mergeFacts.js';
import { selectFacts } from './selectFacts.js';
import { buildTagChanges } from './tagChanges.js';
import { loadExchange } from '../coach/loadExchange.js';
import { recordModelCall } from '../coach/modelUsage.js';
import { COLLECTIONS } from '../domain/documents.js';
import { isNewSuggestion } from '../domain/suggestions.js';
import { createUserReader } from '../store/userReader.js';
import { runUserTransaction } from '../store/userTransaction.js';

/**
 * @typedef {object} EntryAnalysis
 * @property {import('./mergeFacts.js').ExtractedFact[]} facts
 * @property {{ tag: string, date: string, isPresent: boolean }[]} tags
 * @property {import('../domain/suggestions.js').Suggestion[]} suggestions
 */

/** False if the entry is deleted, or if `revision` is replaced or already analysed. */
function needsAnalysis(entry, revision) {
  return entry !== null && getRevision(entry) === revision && entry.analyzedRevision !== revision;
}

async function buildMemoryChanges(reader, entry, extractedFacts) {
  const [facts, tombstones] = await Promise.all([loadFacts(reader), loadTombstones(reader, entry)]);
  const allowedFacts = extractedFacts.filter((fact) => !isForgotten(fact, { entry, tombstones }));
  return buildFactChanges(facts, mergeFacts(facts, allowedFacts, entry));
}

async function buildSuggestionChange(reader, reply, suggestions) {
  const [items, goals] = await Promise.all(
    [COLLECTIONS.calendarItems, COLLECTIONS.goals].map((collection) =>
      reader.listDocuments({ collection }),
    ),
  );
  const newSuggestions = suggestions
    .filter((suggestion) => isNewSuggestion(suggestion, { items, goals, today: reply.localDate }))
    .map((suggestion) => [randomUUID(), suggestion]);
  const patch = { isAwaitingAnalysis: false, suggestions: Object.fromEntries(newSuggestions) };
  return { collection: COLLECTIONS.entries, id: reply.id, patch };
}

async function buildAnalysisChanges(reader, { entryId, revision, analysis }) {
  const { entry, reply } = await loadExchange(reader, entryId);
  if (!needsAnalysis(entry, revision)) return [];

  return [
    { collection: COLLECTIONS.entries, id: entryId, patch: { analyzedRevision: revision } },
    ...(await buildMemoryChanges(reader, entry, analysis.facts)),
    ...buildTagChanges(analysis.tags, entry),
    ...(reply ? [await buildSuggestionChange(reader, reply, analysis.suggestions)] : []),
  ];
}

/** Stores the facts, tags and suggestions that the model draws from one revision of an entry. */
export async function analyzeEntry(dependencies, { uid, entryId, revision, now }) {
  const { firestore, languageModel } = dependencies;
  const reader = createUserReader(firestore, uid);
  const entry = await reader.getDocument(COLLECTIONS.entries, entryId);
  if (!needsAnalysis(entry, revision)) return;

  await recordModelCall(dependencies, { uid, now });
  const facts = await loadFacts(reader);
  const knownFacts = selectFacts({ facts, text: entry.text, today: entry.localDate });
  const analysis = await languageModel.analyzeEntry({ entry, knownFacts });

  await runUserTransaction(firestore, uid, (transactionReader) =>
    buildAnalysisChanges(transactionReader, { entryId, revision, analysis }),
  );
}
