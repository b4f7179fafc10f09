import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForegroundEffect } from '@/shared/hooks/useForegroundEffect';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useSession } from '@/storage/SessionContext';
import { useDocuments } from '@/storage/useDocuments';
import { useUnsentEntryIds } from './useUnsentEntryIds';
import { clearFailedRequests, requestReply, useReplyRequests } from '../services/replyRequests';
import { UNANSWERED_ENTRIES_QUERY } from '../utils/entryQueries';

function findNextEntryId(entries, requests) {
  if (Object.values(requests).some((request) => !request.failureCode)) return undefined;

  const [oldestEntry] = entries
    .filter((entry) => !requests[entry.id])
    .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt));
  return oldestEntry?.id;
}

/**
 * Requests a reply for each stored entry that awaits one, oldest first and one at a time. The work
 * derives from `Entry.status`, so it resumes after a restart.
 */
export function useCoachReplies() {
  const session = useSession();
  const isOnline = useIsOnline();
  const unsentEntryIds = useUnsentEntryIds();
  const { documents } = useDocuments(UNANSWERED_ENTRIES_QUERY);
  const storedEntries = documents.filter((entry) => !unsentEntryIds.includes(entry.id));
  const nextEntryId = useReplyRequests((requests) => findNextEntryId(storedEntries, requests));

  useEffect(() => {
    if (isOnline && nextEntryId) requestReply(session, nextEntryId);
  }, [session, isOnline, nextEntryId]);

  useEffect(() => onlineManager.subscribe(clearFailedRequests), []);
  useForegroundEffect(clearFailedRequests);
}
