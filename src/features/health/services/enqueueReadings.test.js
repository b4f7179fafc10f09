import { createStorageArea } from '@/storage/storageArea';
import { loadWriteQueue } from '@/storage/writeQueue';
import { enqueueReadings } from './enqueueReadings';

it('queues a reading again offline only when its value has changed', async () => {
  const writeQueue = await loadWriteQueue({
    storageArea: createStorageArea('uid', 'writes'),
    isOnline: () => false,
  });

  for (const value of [72, 72, 73, 72]) {
    const readings = [{ type: 'weight_kg', date: '2027-01-08', timeZone: 'UTC', value }];
    await enqueueReadings(writeQueue, { deviceId: 'phone', readings });
  }

  const { writes } = writeQueue.store.getState();
  expect(writes.map(({ call }) => call.body.readings[0].value)).toEqual([72, 73, 72]);
});
