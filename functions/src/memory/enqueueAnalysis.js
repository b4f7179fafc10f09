export function isAnalyzable(entry) {
  return entry.author === 'user' && !entry.isCrisis && entry.text !== '';
}

export function getRevision(entry) {
  return entry.editedAt ?? entry.createdAt;
}

/** Enqueues the `analyzeEntry` task, once for each revision of a user's `entry`. */
export async function enqueueAnalysis({ taskQueue }, { uid, entry }) {
  if (!isAnalyzable(entry)) return;

  const payload = { uid, entryId: entry.id, revision: getRevision(entry) };
  await taskQueue.enqueueTask('analyzeEntry', payload);
}
