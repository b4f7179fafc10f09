import { applyChanges, indexDocuments, selectDocuments } from '@/storage/localDocuments';
import { downloadMedia } from '@/storage/mediaRequests';
import { LOCAL_VALUES } from '@/storage/storageKeys';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildJournalMarkdown } from '../utils/buildJournalMarkdown';

/**
 * @typedef {object} ExportFile
 * @property {string} path The path inside the archive.
 * @property {number} byteCount
 * @property {() => Promise<Uint8Array>} loadBytes
 */

const OLDEST_FIRST = { orderBy: ['createdAt', 'asc'] };

async function fetchServerData(api, throwIfCancelled) {
  const recordsByEntity = {};
  let page;
  do {
    throwIfCancelled();
    page = await api.callRoute('exportAll', { cursor: page?.nextCursor });
    (recordsByEntity[page.entity] ??= []).push(...page.records);
  } while (page.nextCursor);
  return { recordsByEntity, media: page.media };
}

function createTextFile(path, text) {
  const bytes = new TextEncoder().encode(text);
  return { path, byteCount: bytes.length, loadBytes: async () => bytes };
}

function listRecordFiles({ recordsByEntity, changes, localValues }) {
  const entryChanges = changes.filter((change) => change.collection === COLLECTIONS.entries);
  const serverEntries = indexDocuments(recordsByEntity.Entry);
  const entries = selectDocuments(applyChanges(serverEntries, entryChanges), OLDEST_FIRST);

  const valuesByName = {
    ...recordsByEntity,
    Entry: selectDocuments(serverEntries, OLDEST_FIRST),
    Unsent: {
      entries: entries.filter((entry) => entryChanges.some(({ id }) => id === entry.id)),
      otherChanges: changes.filter((change) => change.collection !== COLLECTIONS.entries),
      composerDraft: localValues.getValue(LOCAL_VALUES.composerDraft),
      voiceDrafts: localValues.getValue(LOCAL_VALUES.voiceDrafts),
    },
  };
  return [
    createTextFile('Journal.md', buildJournalMarkdown(entries)),
    ...Object.entries(valuesByName).map(([name, value]) =>
      createTextFile(`${name}.json`, JSON.stringify(value, null, 2)),
    ),
  ];
}

async function listUnsentMediaFiles({ uid, mediaFiles, serverMedia }) {
  const serverPaths = new Set(serverMedia.map(({ path }) => path));
  const files = [];
  for (const path of await mediaFiles.listFiles(uid)) {
    if (serverPaths.has(path)) continue;
    const loadBytes = async () => mediaFiles.readBytes(uid, path);
    files.push({ path, byteCount: (await loadBytes()).length, loadBytes });
  }
  return files;
}

/**
 * Fetches every record, and lists the media without loading it.
 *
 * @returns {Promise<ExportFile[]>}
 */
export async function listExportFiles({ session, mediaFiles, throwIfCancelled }) {
  // Read first: a write that commits during the fetch may miss its collection's page.
  const changes = session.writeQueue.store.getState().writes.flatMap((write) => write.changes);
  const { recordsByEntity, media } = await fetchServerData(session.api, throwIfCancelled);

  return [
    ...listRecordFiles({ recordsByEntity, changes, localValues: session.localValues }),
    ...(await listUnsentMediaFiles({ uid: session.uid, mediaFiles, serverMedia: media })),
    ...media.map((file) => ({ ...file, loadBytes: () => downloadMedia(session.api, file.path) })),
  ];
}
