import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  MessageView,
  NavigationBar,
  QueryBoundary,
  requestConfirmation,
  Screen,
} from '@/shared/components';
import { CompletionCalendar } from '../components/CompletionCalendar';
import { GoalHistoryChart } from '../components/GoalHistoryChart';
import { GoalOverview } from '../components/GoalOverview';
import { useGoalActions } from '../hooks/useGoalActions';
import { useGoals } from '../hooks/useGoals';
import { isUnreachedWeightGoal } from '../utils/goalFigures';

export function GoalDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { goalId } = route.params;
  const { goals, ...loadState } = useGoals(goalId);
  const [goal] = goals;
  const { setArchived, deleteGoal } = useGoalActions(goal);

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('goals.detail.deleteTitle'),
      message: t('goals.detail.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteGoal())) navigation.goBack();
  }

  if (!goal || loadState.status !== 'ready') {
    return (
      <Screen header={<NavigationBar title={t('goals.detail.title')} />}>
        <QueryBoundary query={loadState}>
          <MessageView icon={Trash} title={t('goals.detail.missing')} />
        </QueryBoundary>
      </Screen>
    );
  }

  const isManual = goal.type === 'manual';
  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('goals.detail.edit')}
      onPress={() => navigation.navigate('GoalForm', { goalId })}
    />
  );

  return (
    <Screen header={<NavigationBar title={t('goals.detail.title')} trailing={editButton} />}>
      <GoalOverview goal={goal} />
      {isManual && <CompletionCalendar goal={goal} />}
      <GoalHistoryChart goal={goal} />
      {!isManual && !isUnreachedWeightGoal(goal) && <CompletionCalendar goal={goal} />}
      <Button
        variant="secondary"
        icon={goal.archived ? ArchiveRestore : Archive}
        label={t(goal.archived ? 'goals.detail.restore' : 'goals.detail.archive')}
        onPress={() => setArchived(!goal.archived)}
      />
      <Button
        variant="plain"
        icon={Trash}
        label={t('goals.detail.delete')}
        onPress={confirmDeletion}
      />
    </Screen>
  );
}
