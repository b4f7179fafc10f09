import { FieldPath } from 'firebase-admin/firestore';
import { EXPORTED_ENTITIES } from './exportedEntities.js';
import { COLLECTIONS, getCollectionPath } from '../domain/documents.js';
import { getStoragePath } from '../domain/media.js';
import { getLocalDate } from '../domain/timeZones.js';
import { createUserReader } from '../store/userReader.js';

const DEFAULT_PAGE_SIZE = 500;

export const ENTITY_NAMES = Object.keys(EXPORTED_ENTITIES);

function buildOwnerQuery(firestore, { collection, rootCollection }, uid) {
  if (rootCollection) return firestore.collection(rootCollection).where('uid', '==', uid);

  const query = firestore.collection(getCollectionPath(uid, collection));
  return collection === COLLECTIONS.users ? query.where(FieldPath.documentId(), '==', uid) : query;
}

async function listMedia(fileStore, uid) {
  const prefix = getStoragePath(uid);
  const files = await fileStore.listFiles(prefix);
  return files.map(({ path, byteCount }) => ({ path: path.slice(prefix.length), byteCount }));
}

/**
 * Responds with one page of one entity's records. Each page has the `nextCursor` to request next,
 * except the last, which lists the `media`.
 */
export async function exportAll({ firestore, fileStore }, { uid, user, body, now }) {
  const { entity, afterId } = body.cursor ?? { entity: ENTITY_NAMES[0] };
  const { pageSize = DEFAULT_PAGE_SIZE, unpack, ...source } = EXPORTED_ENTITIES[entity];

  let query = buildOwnerQuery(firestore, source, uid).orderBy(FieldPath.documentId());
  if (afterId) query = query.startAfter(afterId);
  const { docs } = await query.limit(pageSize).get();
  const documents = docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));

  const context = {
    reader: createUserReader(firestore, uid),
    now,
    today: getLocalDate(now, user.timezone),
  };
  const records = unpack ? await unpack(documents, context) : documents;
  const page = { entity, records: records.map((record) => ({ ...record, userId: uid })) };

  if (docs.length === pageSize) return { ...page, nextCursor: { entity, afterId: docs.at(-1).id } };
  const nextEntity = ENTITY_NAMES[ENTITY_NAMES.indexOf(entity) + 1];
  return nextEntity
    ? { ...page, nextCursor: { entity: nextEntity } }
    : { ...page, media: await listMedia(fileStore, uid) };
}
