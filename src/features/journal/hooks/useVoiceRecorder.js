import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/shared/components';
import { createEntryIdentity } from '@/shared/utils/createEntryIdentity';
import { useSession } from '@/storage/SessionContext';
import { getMediaPath } from '@morrow/functions/domain/media';
import { useVoiceDrafts } from './useVoiceDrafts';
import { offerSystemSettings } from '../services/offerSystemSettings';
import { recordVoice } from '../services/recordVoice';

const MIN_DURATION_MS = 700;

/**
 * Records a voice draft. `progress` is null unless a recording runs. `onFinish` receives the id of
 * a draft that is ready for review; an interrupted recording is only saved.
 */
export function useVoiceRecorder({ onFinish }) {
  const { t } = useTranslation();
  const { audio, mediaFiles, crashReporter } = useServices();
  const session = useSession();
  const { addDraft } = useVoiceDrafts();
  const [progress, setProgress] = useState(null);
  const requestStopRef = useRef(null);

  async function saveRecording({ uri, stopReason, ...recording }) {
    const draft = { ...createEntryIdentity(session), kind: 'voice', text: '', ...recording };
    await mediaFiles.importFile(session.uid, getMediaPath(draft), uri);

    if (stopReason === 'cancelled' || draft.durationMs < MIN_DURATION_MS) {
      if (stopReason === 'finished') showToast(t('journal.voice.tooShort'));
      await mediaFiles.deleteFile(session.uid, getMediaPath(draft));
      return;
    }
    await addDraft(draft);
    if (stopReason !== 'finished') showToast(t(`journal.voice.${stopReason}`));
    if (stopReason !== 'interrupted') onFinish(draft.id);
  }

  async function startRecording() {
    if (requestStopRef.current) return;
    const stopRequest = new Promise((resolve) => {
      requestStopRef.current = resolve;
    });
    let unsubscribe;

    try {
      if (!(await audio.requestPermission())) return await offerSystemSettings('microphone');

      // The file is unreadable until the recorder stops, and the system may kill a background app.
      unsubscribe = focusManager.subscribe((isFocused) => {
        if (!isFocused) requestStopRef.current('interrupted');
      });
      await saveRecording(await recordVoice(audio, { stopRequest, onProgress: setProgress }));
    } catch (error) {
      crashReporter.reportError(error);
      showToast(t('journal.voice.failed'));
    } finally {
      unsubscribe?.();
      requestStopRef.current = null;
      setProgress(null);
    }
  }

  useFocusEffect(useCallback(() => () => requestStopRef.current?.('interrupted'), []));

  return {
    progress,
    startRecording,
    finishRecording: () => requestStopRef.current?.('finished'),
    cancelRecording: () => requestStopRef.current?.('cancelled'),
  };
}
