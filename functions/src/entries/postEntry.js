import { assertPlausibleTime } from './assertPlausibleTime.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildUserEntry } from '../domain/entries.js';
import { getMediaPath, getStoragePath, MEDIA_FORMATS } from '../domain/media.js';
import { buildSearchTerms } from '../domain/searchTerms.js';
import { decodeMedia } from '../media/decodeMedia.js';
import { createUserReader } from '../store/userReader.js';
import { runUserTransaction } from '../store/userTransaction.js';

function saveEntry({ firestore }, { uid, fields }) {
  return runUserTransaction(firestore, uid, async (reader, user) => {
    const { id, ...entry } = buildUserEntry(fields, user.coachStyle);
    if (await reader.getDocument(COLLECTIONS.entries, id)) return [];

    const patch = { ...entry, searchTerms: buildSearchTerms(entry) };
    return [{ collection: COLLECTIONS.entries, id, patch }];
  });
}

/** Saves the file first, so that no entry refers to a missing file. */
async function saveEntryWithFile({ firestore, fileStore }, { uid, fields, fileBase64 }) {
  if (await createUserReader(firestore, uid).getDocument(COLLECTIONS.entries, fields.id)) return [];

  const path = getStoragePath(uid, getMediaPath(fields));
  const { bytes, contentType } = decodeMedia(fields.kind, fileBase64);
  await fileStore.saveFile(path, bytes, contentType);
  try {
    return await saveEntry({ firestore }, { uid, fields });
  } catch (error) {
    // The purge of a user who was deleted during the upload may have run already.
    if (error.code === 'account_deleted') await fileStore.deleteFile(path);
    throw error;
  }
}

/** Stores a new user entry. A repeated call with the same `body.id` changes nothing. */
export async function postEntry(dependencies, { uid, body, now }) {
  const { fileBase64, ...fields } = body;
  assertPlausibleTime(fields.createdAt, now);

  const changes = MEDIA_FORMATS[fields.kind]
    ? await saveEntryWithFile(dependencies, { uid, fields, fileBase64 })
    : await saveEntry(dependencies, { uid, fields });
  return { changes };
}
