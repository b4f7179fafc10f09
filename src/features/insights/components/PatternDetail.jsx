import Dices from 'lucide-react-native/icons/dices';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { buildGroups } from '@/features/experiments/utils/buildGroups';
import { Card, ListRow } from '@/shared/components';
import { DotPlot } from '@/shared/components/charts/DotPlot';
import { colors } from '@/shared/theme';
import { METRIC_BY_OUTCOME } from '@morrow/functions/domain/insights';
import { GroupAverages } from './GroupAverages';
import { PatternBadges } from './PatternBadges';
import { PatternStatement } from './PatternStatement';

const VERDICT_STYLES = {
  reliable: { icon: ShieldCheck, color: colors.success },
  chance: { icon: Dices, color: colors.warning },
};

export function PatternDetail({ pattern }) {
  const { t } = useTranslation();
  const metric = METRIC_BY_OUTCOME[pattern.variableB];
  const groups = buildGroups(metric, pattern);
  const verdict = pattern.isSignificant ? 'reliable' : 'chance';

  return (
    <>
      <PatternBadges pattern={pattern} />
      <PatternStatement role="heading" preset="statement" pattern={pattern} />
      <Card>
        <GroupAverages metric={metric} groups={groups} />
        <DotPlot metric={metric} groups={groups} />
      </Card>
      <Card>
        <ListRow
          isFlush
          {...VERDICT_STYLES[verdict]}
          title={t(`insights.patterns.${verdict}.title`)}
          subtitle={t(`insights.patterns.${verdict}.message`, { context: pattern.factorKind })}
        />
      </Card>
    </>
  );
}
