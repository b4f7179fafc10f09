import { EXPORTED_ENTITIES } from '@morrow/functions/account/exportedEntities';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { ROOT_COLLECTIONS } from '@morrow/functions/store/rootCollections';
import { buildFakeProof, buildFakePurchase } from '../../dev/functions/fakes/fakePurchaseVerifier';
import { postEntryWithReply } from '../support/entryFixtures';
import { listStoredData } from '../support/listStoredData';
import { setUpBackend } from '../support/setUpBackend';

const backend = setUpBackend();
const ALL_COLLECTIONS = new Set(Object.values({ ...COLLECTIONS, ...ROOT_COLLECTIONS }));

async function listStoredCollections({ uid }) {
  const paths = Object.keys(await listStoredData(backend.dependencies, uid));
  return new Set(
    paths.filter((path) => !path.startsWith('file:')).map((path) => path.split('/').at(-2)),
  );
}

/** Resolves to an account with a file and with a document in every collection. */
async function createFullAccount() {
  const account = await backend.createAccount({ historyDayCount: 10 });
  await postEntryWithReply(account);
  await account.callRoute('saveAppleToken', { refreshToken: `secret-${account.uid}` });
  await account.callRoute(
    'verifyPurchase',
    buildFakeProof({ ...buildFakePurchase('active', Date.now()), orderId: account.uid }),
  );
  await backend.dependencies.fileStore.saveFile(
    `users/${account.uid}/photos/a.jpg`,
    Buffer.alloc(3),
    'image/jpeg',
  );

  const storedCollections = await listStoredCollections(account);
  const emptyCollections = Object.values(COLLECTIONS).filter(
    (collection) => !storedCollections.has(collection),
  );
  await account.writeChanges(
    emptyCollections.map((collection) => ({ collection, id: 'sample', patch: { n: 1 } })),
  );
  expect(await listStoredCollections(account)).toEqual(ALL_COLLECTIONS);
  return account;
}

async function fetchExportPages(account) {
  const pages = [];
  do {
    pages.push((await account.callRoute('exportAll', { cursor: pages.at(-1)?.nextCursor })).body);
  } while (pages.at(-1).nextCursor);
  return pages;
}

describe('exportAll', () => {
  it('returns records from every collection, and lists the media', async () => {
    const pages = await fetchExportPages(await createFullAccount());

    const entities = pages
      .filter((page) => page.records.length > 0)
      .map((page) => EXPORTED_ENTITIES[page.entity]);
    expect(new Set(entities.map((entity) => entity.collection ?? entity.rootCollection))).toEqual(
      ALL_COLLECTIONS,
    );
    expect(pages.at(-1).media).toContainEqual({ path: 'photos/a.jpg', byteCount: 3 });
  });

  it("omits credentials and other users' records", async () => {
    const [account, otherAccount] = await Promise.all([createFullAccount(), createFullAccount()]);

    const exportedText = JSON.stringify(await fetchExportPages(account));

    expect(exportedText).not.toMatch(new RegExp(`secret-|${otherAccount.uid}`));
  });

  it('returns each entry once across pages', async () => {
    const account = await backend.createAccount();
    const ids = Array.from({ length: 501 }, (_, index) => `entry-${1000 + index}`);
    await account.writeChanges(
      ids.map((id) => ({ collection: 'entries', id, patch: { text: id } })),
    );

    const pages = (await fetchExportPages(account)).filter((page) => page.entity === 'Entry');

    expect(pages.flatMap((page) => page.records).map((entry) => entry.id)).toEqual(ids);
  });
});

describe('deleteAll', () => {
  it("removes every record and file of the user, and none of another's", async () => {
    const [account, otherAccount] = await Promise.all([createFullAccount(), createFullAccount()]);
    await backend.runPendingTasks();
    const otherData = await listStoredData(backend.dependencies, otherAccount.uid);

    await account.callRoute('deleteAll');
    await backend.runPendingTasks();

    expect(await listStoredData(backend.dependencies, account.uid)).toEqual({});
    expect(await listStoredData(backend.dependencies, otherAccount.uid)).toEqual(otherData);
  });

  it("revokes Apple's token and deletes the Auth user before it responds", async () => {
    const { auth, identityProviders } = backend.dependencies;
    const account = await backend.createAccount();
    await account.callRoute('saveAppleToken', { refreshToken: 'apple-token' });

    await account.callRoute('deleteAll');

    expect(identityProviders.apple.revokedTokens).toEqual(['apple-token']);
    await expect(auth.getUser(account.uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('is completed by resumeDeletions when the request fails halfway', async () => {
    const account = await backend.createAccount();
    jest
      .spyOn(backend.dependencies.taskQueue, 'enqueueTask')
      .mockRejectedValueOnce(new Error('Unavailable'));
    await account.callRoute('deleteAll');

    await backend.runJob('resumeDeletions');
    const { name, payload } = backend.pendingTasks.find((task) => task.payload.uid === account.uid);
    await backend.runJob(name, payload);

    expect(await listStoredData(backend.dependencies, account.uid)).toEqual({});
  });

  it('is not undone by a late task', async () => {
    const account = await backend.createAccount();
    await postEntryWithReply(account, { text: 'I started taking magnesium.' });
    await account.callRoute('deleteAll');

    backend.pendingTasks.reverse();
    await backend.runPendingTasks();

    expect(await listStoredData(backend.dependencies, account.uid)).toEqual({});
  });

  it('is reported by getAccountStatus', async () => {
    const [account, otherAccount] = await Promise.all([
      backend.createAccount(),
      backend.createAccount(),
    ]);
    const getStatus = async ({ uid }) =>
      (await account.callRoute('getAccountStatus', { uid })).body;

    await account.callRoute('deleteAll');

    expect(await getStatus(account)).toEqual({ isDeleted: true });
    expect(await getStatus(otherAccount)).toEqual({ isDeleted: false });
  });
});
