import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button, showToast } from '@/shared/components';
import { useConnectHealth } from '../hooks/useConnectHealth';

/** Requests any missing permission, syncs, and passes the SyncResult to `onSynced`. */
export function ConnectHealthButton({ onSynced, ...buttonProps }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({
    mutationFn: useConnectHealth(),
    onSuccess: onSynced,
    onError: () => showToast(t('health.connectFailed')),
  });

  return (
    <Button label={t('health.connect')} isLoading={isPending} onPress={mutate} {...buttonProps} />
  );
}
