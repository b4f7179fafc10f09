import { postEntryWithReply } from './entryFixtures';

/** Posts an entry, and runs its reply and its analysis. Resolves to its id. */
export async function postAnalyzedEntry(backend, account, overrides) {
  const { entryId } = await postEntryWithReply(account, overrides);
  await backend.runPendingTasks();
  return entryId;
}

/** Edits an entry as the app does, which enqueues the analysis of `text`. */
export async function editEntryText(account, entryId, text) {
  await account.callRoute('editEntry', { id: entryId, text, editedAt: new Date().toISOString() });
  await account.streamRoute('streamCoachReply', { entryId });
}
