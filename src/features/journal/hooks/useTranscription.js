import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '@/services/ServicesContext';
import { uploadMedia } from '@/storage/mediaRequests';
import { useSession } from '@/storage/SessionContext';
import { getMediaPath } from '@morrow/functions/domain/media';
import { useVoiceDrafts } from './useVoiceDrafts';

/** Transcribes a `draft` that has no text, and stores the result in it. Returns the query. */
export function useTranscription(draft) {
  const { mediaFiles } = useServices();
  const { api, uid } = useSession();
  const { updateDraft } = useVoiceDrafts();
  const isRequired = draft.transcript === undefined && !draft.text;

  const query = useQuery({
    queryKey: ['transcript', draft.id],
    queryFn: () =>
      uploadMedia(
        { api, mediaFiles, uid },
        { name: 'transcribeVoice', mediaPath: getMediaPath(draft) },
      ),
    enabled: isRequired,
    retry: false,
  });
  const transcript = query.data?.transcript;
  const saveTranscript = useEffectEvent(() => {
    if (isRequired) updateDraft(draft, { transcript, text: transcript });
  });

  useEffect(() => {
    if (transcript !== undefined) saveTranscript();
  }, [transcript]);

  return query;
}
