import { useTranslation } from 'react-i18next';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { useDays } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildTagCorrectionChange, resolveDayTags } from '@morrow/functions/domain/tags';

export function useDayTags(date) {
  const { t } = useTranslation();
  const enqueueWrite = useEnqueueWrite();
  const { days, ...loadState } = useDays(COLLECTIONS.dailyTags, { startDate: date, endDate: date });

  function correctTag(tag, isPresent) {
    const body = { date, tag, isPresent };
    return enqueueWrite({
      call: { name: 'correctDayTag', body },
      changes: [buildTagCorrectionChange(body)],
      summary: t(`memory.tags.${tag}`),
    });
  }

  return { tags: resolveDayTags(days[date]), correctTag, ...loadState };
}
