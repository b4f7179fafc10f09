/** JSON Merge Patch (RFC 7386): objects merge, null deletes, and any other value replaces. */

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function isEmptyPatch(patch) {
  return patch === undefined || (isObject(patch) && Object.values(patch).every(isEmptyPatch));
}

/** Omits undefined values and empty objects, as a Firestore merge of `{}` erases the stored map. */
function listPatchFields(patch) {
  return Object.entries(patch).filter(([, value]) => !isEmptyPatch(value));
}

/** Returns `target` with `patch` applied, without mutating either. */
export function applyMergePatch(target, patch) {
  if (!isObject(patch)) return patch;

  const result = isObject(target) ? { ...target } : {};
  for (const [field, value] of listPatchFields(patch)) {
    if (value === null) delete result[field];
    else result[field] = applyMergePatch(result[field], value);
  }
  return result;
}

/** Converts `patch` to data for `set(data, { merge: true })`; null becomes `deleteSentinel`. */
export function convertPatchToMergeData(patch, deleteSentinel) {
  if (!isObject(patch)) return patch ?? deleteSentinel;

  return Object.fromEntries(
    listPatchFields(patch).map(([field, value]) => [
      field,
      convertPatchToMergeData(value, deleteSentinel),
    ]),
  );
}
