import { createFakeAlarmSound } from './fakeAlarmSound';
import { createFakeAudio } from './fakeAudio';
import { createFakeBilling } from './fakeBilling';
import { createFakeDeviceLock } from './fakeDeviceLock';
import { createFakeExportFiles } from './fakeExportFiles';
import { createFakeHealth } from './fakeHealth';
import { createFakeMediaFiles } from './fakeMediaFiles';
import { createFakeNetwork } from './fakeNetwork';
import { createFakePhotos } from './fakePhotos';
import { createFakePush } from './fakePush';
import { createFakeSignIn } from './fakeSignIn';
import { createFakeWatch } from './fakeWatch';

/** Returns a fake for every service but `firebase`. A fake's zustand `store` controls its behavior. */
export function createFakeServices() {
  return {
    alarmSound: createFakeAlarmSound(),
    audio: createFakeAudio(),
    billing: createFakeBilling(),
    crashReporter: { reportError: (error) => console.warn('Crash report:', error) },
    deviceLock: createFakeDeviceLock(),
    exportFiles: createFakeExportFiles(),
    health: createFakeHealth(),
    mediaFiles: createFakeMediaFiles(),
    network: createFakeNetwork(),
    photos: createFakePhotos(),
    push: createFakePush(),
    signIn: createFakeSignIn(),
    watch: createFakeWatch(),
  };
}
