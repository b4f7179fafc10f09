/** JSON Merge Patch (RFC 7386): objects merge, null deletes, and any other value replaces. */

/** Half of an emoji that a length limit has cut. Firestore refuses it as invalid UTF-8. */
const UNPAIRED_SURROGATE_PATTERN =
  /[\ud800-\udbff](?![\udc00-\udfff])|(?<![\ud800-\udbff])[\udc00-\udfff]/g;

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

/** Returns whether both patches replace or delete the same value, at any depth. */
export function hasCommonField(firstPatch, secondPatch) {
  if (isEmptyPatch(firstPatch) || isEmptyPatch(secondPatch)) return false;
  if (!isObject(firstPatch) || !isObject(secondPatch)) return true;
  return Object.keys(firstPatch).some((field) =>
    hasCommonField(firstPatch[field], secondPatch[field]),
  );
}

/** Converts `patch` to data for `set(data, { merge: true })`; null becomes `deleteSentinel`. */
export function convertPatchToMergeData(patch, deleteSentinel) {
  if (typeof patch === 'string') return patch.replace(UNPAIRED_SURROGATE_PATTERN, '\ufffd');
  if (!isObject(patch)) return patch ?? deleteSentinel;

  return Object.fromEntries(
    listPatchFields(patch).map(([field, value]) => [
      field,
      convertPatchToMergeData(value, deleteSentinel),
    ]),
  );
}
