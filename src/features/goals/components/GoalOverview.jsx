import Archive from 'lucide-react-native/icons/archive';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, FigureRow, Typography } from '@/shared/components';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { colors, containerPresets } from '@/shared/theme';
import { ConnectGoalButton } from './ConnectGoalButton';
import { isUnreachedWeightGoal, listGoalFigures } from '../utils/goalFigures';
import { GOAL_STYLES } from '../utils/goalStyles';
import { describeFrequency, describeProgress, describeTarget } from '../utils/goalTexts';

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
        {!isUnreachedWeightGoal(goal) && (
          <Typography color={colors.textSecondary}>{describeProgress(goal, weightUnit)}</Typography>
        )}
      </View>
      {goal.needsHealthData && !goal.archived && (
        <Card tint={color}>
          <Typography>{t('goals.detail.needsHealthData')}</Typography>
          <ConnectGoalButton goalType={goal.type} />
        </Card>
      )}
      <FigureRow figures={listGoalFigures(goal, weightUnit)} />
    </>
  );
}
