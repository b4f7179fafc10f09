import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/shared/components';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { getDeviceDate } from '@/shared/utils/device';
import { buildStopChange } from '@morrow/functions/domain/experiments';

export function useStopExperiment() {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();

  return async function stopExperiment(experiment) {
    const isConfirmed = await requestConfirmation({
      title: t('experiments.stop.title'),
      message: t('experiments.stop.message', { name: experiment.itemName }),
      confirmLabel: t('experiments.stop.confirm'),
      cancelLabel: t('experiments.stop.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const date = getDeviceDate();
    await enqueueWrite({
      call: { name: 'stopExperiment', body: { id: experiment.id, date } },
      changes: [buildStopChange(experiment, date)],
      summary: t('experiments.stop.action'),
    });
  };
}
