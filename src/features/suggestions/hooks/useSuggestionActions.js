import { useTranslation } from 'react-i18next';
import { useCreateItem } from '@/features/calendar/hooks/useCreateItem';
import { useCreateGoal } from '@/features/goals/hooks/useCreateGoal';
import { showToast } from '@/shared/components';
import { useEnqueueWrite } from '@/shared/hooks/useEnqueueWrite';
import { buildDismissalChange } from '@morrow/functions/domain/suggestions';

export function useSuggestionActions({ replyId, suggestionId, suggestion, title }) {
  const { t } = useTranslation();
  const createItem = useCreateItem();
  const createGoal = useCreateGoal();
  const enqueueWrite = useEnqueueWrite();

  function dismissSuggestion() {
    const body = { replyId, suggestionId };
    return enqueueWrite({
      call: { name: 'dismissSuggestion', body },
      changes: [buildDismissalChange(body)],
      summary: title,
    });
  }

  /** The new record takes the suggestion's id, so a second tap or phone adds no duplicate. */
  async function acceptSuggestion() {
    const { item, goal } = suggestion;
    const isStored = item
      ? await createItem({ ...item, id: suggestionId, reminder: Boolean(item.time) })
      : await createGoal({ ...goal, id: suggestionId });
    if (!isStored) return;

    showToast(t(item ? 'suggestions.item.accepted' : 'suggestions.goal.accepted', { title }));
    await dismissSuggestion();
  }

  return { acceptSuggestion, dismissSuggestion };
}
