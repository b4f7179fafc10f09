import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, ProgressBar, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { MIN_PATTERN_DAY_COUNT } from '@morrow/functions/domain/insights';

/** The empty state, with its counter of days towards the first patterns. */
export function PatternGate({ loggedDayCount }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const counter = t('insights.gate.counter', {
    dayCount: loggedDayCount,
    requiredDayCount: MIN_PATTERN_DAY_COUNT,
  });

  return (
    <Card tint={colors.accent}>
      <Typography role="heading" preset="heading">
        {t('insights.gate.title')}
      </Typography>
      <ListRow
        isFlush
        icon={Sparkles}
        color={colors.accent}
        title={counter}
        subtitle={t('insights.gate.hint')}
      />
      <ProgressBar
        progress={loggedDayCount / MIN_PATTERN_DAY_COUNT}
        color={colors.accent}
        label={counter}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('insights.checkIn')}
        onPress={() => navigation.navigate('DailyCheckIn')}
      />
    </Card>
  );
}
