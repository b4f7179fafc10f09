/**
 * Returns the key in `health.states` that describes `syncResult`.
 *
 * @param {import('../services/runHealthSync').SyncResult} syncResult
 */
export function getConnectionState({ isAvailable, isLinked, outcomes }) {
  if (!isAvailable) return 'unavailable';
  if (!isLinked) return 'unlinked';

  const typeOutcomes = Object.values(outcomes);
  if (typeOutcomes.includes('failed')) return 'failed';
  if (!typeOutcomes.includes('data')) return 'noData';
  return typeOutcomes.every((outcome) => outcome === 'data') ? 'connected' : 'partial';
}
