import { useTranslation } from 'react-i18next';
import { useSyncResult } from '@/features/health/hooks/useHealthSync';
import { Card, FigureRow, Section, Typography } from '@/shared/components';
import { ConnectGoalButton } from './ConnectGoalButton';
import { GoalCard } from './GoalCard';
import { listSummaryFigures } from '../utils/goalFigures';

export function ActiveGoalList({ goals, onOpenGoal }) {
  const { t } = useTranslation();
  const isUnlinked = useSyncResult()?.isLinked === false;
  const goalWithData = goals.find((goal) => goal.type !== 'manual' && !goal.needsHealthData);

  return (
    <>
      <FigureRow figures={listSummaryFigures(goals)} />
      <Section title={t('common.today')}>
        {goals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} onPress={() => onOpenGoal(goal)} />
        ))}
      </Section>
      {isUnlinked && goalWithData && (
        <Card>
          <Typography preset="secondary">{t('goals.unlinked')}</Typography>
          <ConnectGoalButton goalType={goalWithData.type} />
        </Card>
      )}
    </>
  );
}
