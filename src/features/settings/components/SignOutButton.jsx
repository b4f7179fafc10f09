import { useTranslation } from 'react-i18next';
import { useAuth } from '@/features/auth/hooks/useAuth';
import { Button, requestConfirmation } from '@/shared/components';
import { useSession } from '@/storage/SessionContext';
import { LOCAL_VALUES } from '@/storage/storageKeys';

function countUnsentItems({ writeQueue, localValues }) {
  const textDraftCount = localValues.getValue(LOCAL_VALUES.composerDraft)?.trim() ? 1 : 0;
  const voiceDraftCount = localValues.getValue(LOCAL_VALUES.voiceDrafts)?.length ?? 0;
  return writeQueue.store.getState().writes.length + textDraftCount + voiceDraftCount;
}

export function SignOutButton() {
  const { t } = useTranslation();
  const { signOut } = useAuth();
  const session = useSession();

  async function confirmSignOut() {
    const count = countUnsentItems(session);
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOutDialog.title'),
      message: t(`settings.signOutDialog.${count > 0 ? 'unsent' : 'message'}`, { count }),
      confirmLabel: t('settings.signOutDialog.confirm'),
      isDestructive: count > 0,
    });
    if (isConfirmed) await signOut();
  }

  return <Button variant="secondary" label={t('settings.signOut')} onPress={confirmSignOut} />;
}
