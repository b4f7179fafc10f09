import { scaleLinear } from 'd3-scale';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Circle, Line, Svg } from 'react-native-svg';
import { AxisLabel } from '@/shared/components/charts/ChartFrame';
import { colors } from '@/shared/theme';

const HEIGHT = 28;

/** Draws `difference` within its `range`, on an axis that has zero in the middle. */
export function RangeBar({ difference, range: [low, high], color }) {
  const { t } = useTranslation();
  const extent = Math.max(-low, high);
  const scaleX = scaleLinear([-extent, extent], ['8%', '92%']);
  const trackProps = { y1: '50%', y2: '50%', strokeLinecap: 'round' };

  return (
    <View aria-hidden>
      <Svg width="100%" height={HEIGHT}>
        <Line x2="100%" stroke={colors.outline} {...trackProps} />
        <Line
          x1={scaleX(low)}
          x2={scaleX(high)}
          stroke={color}
          strokeOpacity={0.35}
          strokeWidth={14}
          {...trackProps}
        />
        <Line x1="50%" x2="50%" y2={HEIGHT} stroke={colors.textSubtle} />
        <Circle cx={scaleX(difference)} cy="50%" r={7} fill={color} />
      </Svg>
      <AxisLabel isCentered>{t('experiments.result.noDifference')}</AxisLabel>
    </View>
  );
}
