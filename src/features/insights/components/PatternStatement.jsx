import { Typography } from '@/shared/components';
import { METRIC_STYLES } from '@/shared/utils/metricStyles';
import { METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';

/** The statement, with the effect of a significant pattern in the colour of its outcome. */
export function PatternStatement({ pattern, preset, ...textProps }) {
  const { statement, effectText, variableB, isSignificant } = pattern;
  const effectIndex = statement.indexOf(effectText);
  const { color } = METRIC_STYLES[METRIC_BY_OUTCOME[variableB]];

  return (
    <Typography preset={preset} {...textProps}>
      {statement.slice(0, effectIndex)}
      <Typography preset={preset} color={isSignificant && color}>
        {effectText}
      </Typography>
      {statement.slice(effectIndex + effectText.length)}
    </Typography>
  );
}
