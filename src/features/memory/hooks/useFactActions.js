import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/shared/components';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import {
  applyFactEdit,
  buildFactChange,
  buildFactRemovalChange,
} from '@morrow/functions/domain/facts';

/** Returns functions that queue a change to `fact` and resolve to whether it is stored. */
export function useFactActions(fact) {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();

  function editFact(values) {
    const edit = { ...values, text: values.text.trim() };
    return enqueueWrite({
      call: { name: 'editFact', body: { factId: fact.id, ...edit } },
      changes: [buildFactChange(applyFactEdit(fact, edit))],
      summary: edit.text,
    });
  }

  async function forgetFact() {
    const isConfirmed = await requestConfirmation({
      title: t('memory.forget.title'),
      message: t('memory.forget.message'),
      confirmLabel: t('memory.forget.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    return enqueueWrite({
      call: { name: 'forgetFact', body: { factId: fact.id } },
      changes: [buildFactRemovalChange(fact)],
      summary: t('memory.forget.summary'),
    });
  }

  return { editFact, forgetFact };
}
