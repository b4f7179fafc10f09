import { useQuery } from '@tanstack/react-query';
import { useSession } from '@/storage/SessionContext';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

const FIRST_POLL_DELAY_MS = 400;
const POLL_DELAY_FACTOR = 1.4;
const MAX_POLL_COUNT = 16;

/** Copies a finished analysis into the cache. Resolves to whether it has finished. */
async function fetchAnalysisResult({ fetchDocuments, cache }, replyId) {
  const target = { collection: COLLECTIONS.entries, id: replyId };
  const [reply = null] = await fetchDocuments(target);
  if (reply?.isAwaitingAnalysis) return false;

  cache.invalidateCollection(COLLECTIONS.memoryFacts);
  cache.invalidateCollection(COLLECTIONS.dailyTags);
  const patch = reply && { isAwaitingAnalysis: false, suggestions: reply.suggestions };
  await cache.commitChanges([{ ...target, patch }]);
  return true;
}

function getPollDelay({ state }) {
  const pollCount = state.dataUpdateCount + state.errorUpdateCount;
  return pollCount < MAX_POLL_COUNT && FIRST_POLL_DELAY_MS * POLL_DELAY_FACTOR ** pollCount;
}

/** Polls `reply` with backoff while its entry is analysed, since Firestore Lite has no listeners. */
export function useAnalysisResult(reply) {
  const session = useSession();
  const isAwaitingAnalysis = Boolean(reply.isAwaitingAnalysis);

  useQuery({
    // With the flag in the key, the analysis of a later edit starts a new backoff.
    queryKey: ['analysisResult', reply.id, isAwaitingAnalysis],
    queryFn: () => fetchAnalysisResult(session, reply.id),
    enabled: isAwaitingAnalysis,
    refetchInterval: getPollDelay,
    staleTime: 0,
    gcTime: 0,
  });
}
