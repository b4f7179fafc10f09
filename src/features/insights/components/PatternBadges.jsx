import ChartNoAxesColumnIncreasing from 'lucide-react-native/icons/chart-no-axes-column-increasing';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LagBadge } from '@/features/experiments/components/LagBadge';
import { Badge } from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';

const CONFIDENCE_COLORS = {
  low: colors.textSecondary,
  medium: colors.accent,
  high: colors.success,
};

/** Confidence only counts days, so a pattern that could be chance words it as an amount of data. */
export function PatternBadges({ pattern: { confidence, isSignificant, lagDays } }) {
  const { t } = useTranslation();
  return (
    <View style={containerPresets.wrappingRow}>
      <Badge
        icon={ChartNoAxesColumnIncreasing}
        color={isSignificant ? CONFIDENCE_COLORS[confidence] : colors.textSecondary}
        label={t(`insights.patterns.${isSignificant ? 'confidence' : 'dataAmount'}.${confidence}`)}
      />
      <LagBadge lagDays={lagDays} />
    </View>
  );
}
