import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListGroup, ListRow, Section } from '@/shared/components';
import { useGoalDocuments } from '../hooks/useGoals';
import { GOAL_STYLES } from '../utils/goalStyles';
import { describeFrequency } from '../utils/goalTexts';

const COLLAPSED_GOAL_COUNT = 3;

/** Lists the archived goals, the newest first. */
export function ArchivedGoalList({ onOpenGoal }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { documents } = useGoalDocuments();
  const goals = documents.filter((goal) => goal.archived).reverse();
  const visibleGoals = isExpanded ? goals : goals.slice(0, COLLAPSED_GOAL_COUNT);
  if (goals.length === 0) return null;

  return (
    <Section title={t('goals.archived')}>
      <ListGroup>
        {visibleGoals.map((goal) => (
          <ListRow
            key={goal.id}
            icon={GOAL_STYLES[goal.type].icon}
            title={goal.title}
            subtitle={describeFrequency(goal)}
            onPress={() => onOpenGoal(goal)}
          />
        ))}
      </ListGroup>
      {visibleGoals.length < goals.length && (
        <Button
          isCompact
          variant="secondary"
          label={t('goals.showAllArchived', { count: goals.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
