import { createStorageArea } from '@/storage/storageArea';
import { STORAGE_AREAS } from '@/storage/storageKeys';

/** Removes everything that the phone and watch hold for `uid`. One failure stops no other step. */
export async function clearDevice({ mediaFiles, exportFiles, push, watch, crashReporter }, uid) {
  const steps = [
    ...Object.values(STORAGE_AREAS).map((area) => createStorageArea(uid, area).removeAllItems),
    async () => mediaFiles.deleteAllFiles(uid),
    async () => exportFiles.deleteAllFiles(),
    async () => push.cancelAll(),
    async () => watch.sendAlarmState(null),
  ];
  await Promise.all(steps.map((runStep) => runStep().catch(crashReporter.reportError)));
}
