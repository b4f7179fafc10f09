import { hasCommonField } from '@morrow/functions/domain/mergePatch';

/** Returns the pair of patches for each document that both writes change. */
function listPatchPairs(firstWrite, secondWrite) {
  return firstWrite.changes.flatMap((first) =>
    secondWrite.changes
      .filter(({ collection, id }) => collection === first.collection && id === first.id)
      .map((second) => [first.patch, second.patch]),
  );
}

export function hasCommonDocument(firstWrite, secondWrite) {
  return listPatchPairs(firstWrite, secondWrite).length > 0;
}

/** Returns whether the result of both writes depends on their order. */
export function hasConflict(firstWrite, secondWrite) {
  return listPatchPairs(firstWrite, secondWrite).some((patches) => hasCommonField(...patches));
}
