import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListGroup,
  ListRow,
  MessageView,
  QueryBoundary,
  Screen,
  Section,
  TitleBar,
} from '@/shared/components';
import { colors } from '@/shared/theme';
import { ActiveGoalList } from '../components/ActiveGoalList';
import { useGoals } from '../hooks/useGoals';
import { GOAL_STYLES } from '../utils/goalStyles';
import { describeFrequency } from '../utils/goalTexts';

export function GoalsScreen({ navigation }) {
  const { t } = useTranslation();
  const { goals, ...loadState } = useGoals();
  const activeGoals = goals.filter((goal) => !goal.archived);
  const archivedGoals = goals.filter((goal) => goal.archived);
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
        {activeGoals.length > 0 ? (
          <ActiveGoalList goals={activeGoals} onOpenGoal={openGoal} />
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
        {archivedGoals.length > 0 && (
          <Section title={t('goals.archived')}>
            <ListGroup>
              {archivedGoals.map((goal) => (
                <ListRow
                  key={goal.id}
                  icon={GOAL_STYLES[goal.type].icon}
                  title={goal.title}
                  subtitle={describeFrequency(goal)}
                  onPress={() => openGoal(goal)}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </QueryBoundary>
    </Screen>
  );
}
