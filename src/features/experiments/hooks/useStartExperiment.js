import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import uuid from 'react-native-uuid';
import { useSession } from '@/storage/SessionContext';
import { COLLECTIONS } from '@morrow/functions/domain/documents';

/** The server draws the schedule, so this write is not queued. A retry reuses `experimentId`. */
export function useStartExperiment() {
  const { cache, callRoute } = useSession();
  const [experimentId] = useState(() => uuid.v4());
  const { mutate, isPending, error } = useMutation({
    mutationFn: (body) => callRoute('startExperiment', { ...body, id: experimentId }),
    onError: () => {
      cache.invalidateCollection(COLLECTIONS.experiments);
    },
  });
  return { experimentId, startExperiment: mutate, isPending, error };
}
