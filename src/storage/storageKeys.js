/**
 * Every AsyncStorage key that Morrow writes. Changing the shape of a stored value needs a new
 * STORAGE_VERSION and a tested migration.
 */
const STORAGE_VERSION = 1;

export const SIGNED_IN_UID_KEY = `morrow/v${STORAGE_VERSION}/signedInUid`;

export const STORAGE_AREAS = {
  /** One key per unsent write, named by its sequence number. */
  writes: 'writes',
  /** One key per cached query, named by its hash. */
  queries: 'queries',
  /** One key per name in LOCAL_VALUES. */
  values: 'values',
};

/** Per-user values that exist only on this device. */
export const LOCAL_VALUES = {
  alarmState: 'alarmState',
  composerDraft: 'composerDraft',
  healthSyncState: 'healthSyncState',
  isAppLockEnabled: 'isAppLockEnabled',
  onboardingProgress: 'onboardingProgress',
  seenWeekStart: 'seenWeekStart',
  voiceDrafts: 'voiceDrafts',
};

export function getKeyPrefix(uid, area) {
  return `morrow/v${STORAGE_VERSION}/users/${uid}/${area}/`;
}
