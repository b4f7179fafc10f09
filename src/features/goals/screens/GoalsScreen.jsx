import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { IconButton, MessageView, QueryBoundary, Screen, TitleBar } from '@/shared/components';
import { colors } from '@/shared/theme';
import { ActiveGoalList } from '../components/ActiveGoalList';
import { ArchivedGoalList } from '../components/ArchivedGoalList';
import { useGoals } from '../hooks/useGoals';

export function GoalsScreen({ navigation }) {
  const { t } = useTranslation();
  const { goals, ...loadState } = useGoals();
  const addGoal = () => navigation.navigate('GoalForm');
  const openGoal = (goal) => navigation.navigate('GoalDetail', { goalId: goal.id });

  const header = (
    <TitleBar title={t('common.tabs.Goals')}>
      <IconButton icon={Plus} label={t('goals.add')} onPress={addGoal} />
    </TitleBar>
  );

  return (
    <Screen hasTabBar header={header}>
      <QueryBoundary query={loadState}>
        {goals.length > 0 ? (
          <ActiveGoalList goals={goals} onOpenGoal={openGoal} />
        ) : (
          <MessageView
            icon={Target}
            color={colors.success}
            title={t('goals.empty.title')}
            message={t('goals.empty.message')}
            actionLabel={t('goals.empty.action')}
            onAction={addGoal}
          />
        )}
        <ArchivedGoalList onOpenGoal={openGoal} />
      </QueryBoundary>
    </Screen>
  );
}
