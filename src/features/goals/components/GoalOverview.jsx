import Archive from 'lucide-react-native/icons/archive';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, FigureRow, Typography } from '@/shared/components';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { colors, containerPresets } from '@/shared/theme';
import { formatNumber } from '@/shared/utils/numberFormats';
import { ConnectGoalButton } from './ConnectGoalButton';
import { GOAL_STYLES } from '../utils/goalStyles';
import {
  buildStreakFigure,
  describeFrequency,
  describeProgress,
  describeTarget,
} from '../utils/goalTexts';

export function GoalOverview({ goal }) {
  const { t } = useTranslation();
  const weightUnit = useWeightUnit();
  const { icon, color } = GOAL_STYLES[goal.type];

  return (
    <>
      <View style={containerPresets.wrappingRow}>
        {goal.type !== 'manual' && (
          <Badge icon={icon} color={color} label={describeTarget(goal, weightUnit)} />
        )}
        <Badge icon={Repeat} label={describeFrequency(goal)} />
        {goal.archived && <Badge icon={Archive} label={t('goals.archived')} />}
      </View>
      <View>
        <Typography role="heading" preset="statement">
          {goal.title}
        </Typography>
        <Typography color={colors.textSecondary}>{describeProgress(goal, weightUnit)}</Typography>
      </View>
      {goal.needsHealthData && !goal.archived && (
        <Card tint={color}>
          <Typography>{t('goals.detail.needsHealthData')}</Typography>
          <ConnectGoalButton goalType={goal.type} />
        </Card>
      )}
      <FigureRow
        figures={[
          {
            ...buildStreakFigure(goal, 'currentStreak', t('goals.figures.currentStreak')),
            color: goal.currentStreak > 0 ? color : undefined,
          },
          buildStreakFigure(goal, 'bestStreak', t('goals.figures.bestStreak')),
          { label: t('goals.figures.metDayCount'), value: formatNumber(goal.metDates.length) },
        ]}
      />
    </>
  );
}
