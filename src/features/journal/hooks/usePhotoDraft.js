import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/shared/components';
import { useSession } from '@/storage/SessionContext';
import { getMediaPath } from '@morrow/functions/domain/media';
import { useSendEntry } from './useSendEntry';
import { offerSystemSettings } from '../services/offerSystemSettings';

/** Holds a picked photo as `draft` until it is sent with its caption or discarded. */
export function usePhotoDraft({ onSend }) {
  const { t } = useTranslation();
  const { photos, mediaFiles, crashReporter } = useServices();
  const { uid } = useSession();
  const sendEntry = useSendEntry();

  async function createDraft(source) {
    if (source === 'camera' && !(await photos.requestCameraPermission())) {
      await offerSystemSettings('camera');
      return null;
    }
    const photo = await photos.pickPhoto(source);
    if (!photo) return null;

    const draft = { id: uuid.v4(), kind: 'photo', aspectRatio: photo.width / photo.height };
    await mediaFiles.importFile(uid, getMediaPath(draft), photo.uri);
    return draft;
  }

  const picker = useMutation({
    mutationFn: createDraft,
    onError(error) {
      crashReporter.reportError(error);
      showToast(t('journal.photo.failed'));
    },
  });

  return {
    draft: picker.data,
    isPicking: picker.isPending,
    pickPhoto: picker.mutate,
    async sendPhoto(caption) {
      if (await sendEntry({ ...picker.data, text: caption })) {
        picker.reset();
        onSend();
      }
    },
    async discardPhoto() {
      picker.reset();
      await mediaFiles.deleteFile(uid, getMediaPath(picker.data));
    },
  };
}
