/** Enqueues the `analyzeEntry` task, once for each revision of a user's `entry`. */
export async function enqueueAnalysis({ taskQueue }, { uid, entry }) {
  if (entry.author !== 'user' || entry.isCrisis || entry.text === '') return;

  const revision = entry.editedAt ?? entry.createdAt;
  await taskQueue.enqueueTask('analyzeEntry', { uid, entryId: entry.id, revision });
}
