import { useEffect } from 'react';
import { useUser } from '@/shared/hooks/useUser';
import { useSession } from '@/storage/SessionContext';

/** Sends the writes that a lapsed subscription held back, once it is renewed. */
export function useResumeSync() {
  const { writeQueue } = useSession();
  const { entitledUntilMs } = useUser();

  useEffect(() => {
    writeQueue.flushWrites();
  }, [writeQueue, entitledUntilMs]);
}
