import { applyMergePatch } from '@morrow/functions/domain/mergePatch';

/** Returns one change per document for `changes` that create documents. */
export function mergeChanges(changes) {
  const changesByPath = new Map();
  for (const { collection, id, patch } of changes) {
    const path = `${collection}/${id}`;
    const mergedPatch = applyMergePatch(changesByPath.get(path)?.patch, patch);
    changesByPath.set(path, { collection, id, patch: mergedPatch });
  }
  return [...changesByPath.values()];
}
