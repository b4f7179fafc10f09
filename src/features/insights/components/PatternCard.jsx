import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import { Card, IconDisc } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { colors, containerPresets, sizes } from '@/shared/theme';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';
import { PatternBadges } from './PatternBadges';
import { PatternStatement } from './PatternStatement';
import { getFactorStyle } from '../utils/subjectStyles';

export function PatternCard({ pattern }) {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const { color } = METRIC_STYLES[METRIC_BY_OUTCOME[pattern.variableB]];
  const tint = pattern.isSignificant ? color : undefined;

  return (
    <Card tint={tint} onPress={() => navigation.navigate('Pattern', { patternId: pattern.id })}>
      <View style={containerPresets.row}>
        {!isNarrow && (
          <IconDisc icon={getFactorStyle(pattern).icon} color={tint ?? colors.textSecondary} />
        )}
        <PatternStatement pattern={pattern} preset="subheading" style={containerPresets.fill} />
        <ChevronRight size={sizes.icon} color={colors.textSubtle} />
      </View>
      <PatternBadges pattern={pattern} />
    </Card>
  );
}
