import AsyncStorage from '@react-native-async-storage/async-storage';
import { ApiError } from '@morrow/functions/domain/ApiError';
import { createStorageArea } from './storageArea';
import { getKeyPrefix } from './storageKeys';
import { loadWriteQueue } from './writeQueue';

function buildWrite(summary, { id = summary, patch = { summary }, ...options } = {}) {
  return { summary, changes: [{ collection: 'goals', id, patch }], ...options };
}

/** `getStatus(write)` returns the HTTP status with which the server answers. */
async function createQueue({ uid = 'first-user', isOnline = true, getStatus = () => 200 } = {}) {
  const acceptedSummaries = [];
  const onError = jest.fn();
  const queue = await loadWriteQueue({
    onError,
    storageArea: createStorageArea(uid, 'writes'),
    isOnline: () => isOnline,
    async sendWrite(write) {
      const status = getStatus(write);
      if (status !== 200) throw new ApiError(status, `code_${status}`, 'Refused');
      acceptedSummaries.push(write.summary);
    },
  });
  return { ...queue, onError, acceptedSummaries, getWrites: () => queue.store.getState().writes };
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
});

describe('writeQueue', () => {
  it('retries by itself after a server error', async () => {
    const queue = await createQueue({ getStatus: jest.fn(() => 200).mockReturnValueOnce(500) });

    await queue.enqueueWrite(buildWrite('A'));
    await jest.runAllTimersAsync();

    expect(queue.acceptedSummaries).toEqual(['A']);
  });

  it('keeps a rejected write and sends the writes after it', async () => {
    const queue = await createQueue({ getStatus: ({ summary }) => (summary === 'A' ? 400 : 200) });

    await queue.enqueueWrite(buildWrite('A'));
    await queue.enqueueWrite(buildWrite('B'));
    await queue.flushWrites();

    expect(queue.acceptedSummaries).toEqual(['B']);
    expect(queue.getWrites()).toMatchObject([{ summary: 'A', rejectionCode: 'code_400' }]);
  });

  it('reports and keeps a write that fails on the device', async () => {
    const fileError = new Error('File is not readable');
    const queue = await createQueue({
      getStatus() {
        throw fileError;
      },
    });

    await queue.enqueueWrite(buildWrite('A'));
    await queue.flushWrites();

    expect(queue.onError.mock.calls).toEqual([[fileError]]);
    expect(queue.getWrites()).toMatchObject([{ summary: 'A', rejectionCode: 'unknown' }]);
  });

  it.each([
    ['superseded', { target: 2 }],
    ['superseded', null],
    ['code_400', { title: 'Walk' }],
  ])('marks a rejected write as %s after the later patch %j', async (rejectionCode, patch) => {
    const queue = await createQueue({ getStatus: ({ summary }) => (summary === 'A' ? 400 : 200) });

    await queue.enqueueWrite(buildWrite('A', { id: 'goal', patch: { target: 1 } }));
    await queue.enqueueWrite(buildWrite('B', { id: 'goal', patch }));
    await queue.flushWrites();

    expect(queue.getWrites()).toMatchObject([{ summary: 'A', rejectionCode }]);
  });

  it('sends only isAllowedWhenLocked writes while the subscription is lapsed', async () => {
    const queue = await createQueue({ getStatus: ({ summary }) => (summary === 'A' ? 402 : 200) });

    await queue.enqueueWrite(buildWrite('A'));
    await queue.enqueueWrite(buildWrite('B'));
    await queue.enqueueWrite(buildWrite('C', { isAllowedWhenLocked: true }));
    await queue.flushWrites();

    expect(queue.acceptedSummaries).toEqual(['C']);
    expect(queue.getWrites()).toMatchObject([{ summary: 'A' }, { summary: 'B' }]);
  });

  it('applies an overtaking write last once the subscription is renewed', async () => {
    let isEntitled = false;
    const queue = await createQueue({
      getStatus: (write) => (isEntitled || write.isAllowedWhenLocked ? 200 : 402),
    });
    await queue.enqueueWrite(buildWrite('enable', { id: 'alarm' }));
    await queue.enqueueWrite(buildWrite('disable', { id: 'alarm', isAllowedWhenLocked: true }));
    await queue.flushWrites();

    isEntitled = true;
    await queue.flushWrites();

    expect(queue.acceptedSummaries.slice(-3)).toEqual(['disable', 'enable', 'disable']);
  });

  it("does not load another user's writes", async () => {
    const firstQueue = await createQueue({ isOnline: false });
    await firstQueue.enqueueWrite(buildWrite('A'));

    const secondQueue = await createQueue({ uid: 'second-user' });

    expect(secondQueue.getWrites()).toEqual([]);
  });

  it('rejects a write that it cannot store', async () => {
    const queue = await createQueue();
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(queue.enqueueWrite(buildWrite('A'))).rejects.toThrow('SQLITE_FULL');
    expect(queue.getWrites()).toEqual([]);
  });

  it('fails to load when the storage read fails', async () => {
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('SQLITE_IOERR'));

    await expect(createQueue()).rejects.toThrow('SQLITE_IOERR');
  });

  it('loads a corrupt write as rejected, with its stored text', async () => {
    await AsyncStorage.setItem(`${getKeyPrefix('first-user', 'writes')}1`, '{"summary":"Fog');

    const queue = await createQueue();

    expect(queue.getWrites()).toMatchObject([
      { summary: '{"summary":"Fog', rejectionCode: 'corrupt_write' },
    ]);
  });
});
