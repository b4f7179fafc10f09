import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '@/shared/components';
import { useIsNarrowLayout } from '@/shared/hooks/useIsNarrowLayout';
import { useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { SUBJECT_STYLES } from '../utils/subjectStyles';

function PatternRow({ observation: { patternId, text, detail } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastPatternRun } = useUser();
  const { icon, color } = SUBJECT_STYLES.pattern;

  if (!lastPatternRun?.significantPatternIds.includes(patternId)) {
    return (
      <ListRow
        accessible
        icon={icon}
        title={t('insights.weekly.withdrawn.title')}
        subtitle={t('insights.weekly.withdrawn.message', { statement: text })}
      />
    );
  }
  return (
    <ListRow
      icon={icon}
      color={color}
      title={t('insights.weekly.pattern.title')}
      subtitle={t('insights.weekly.pattern.message', { statement: text, figures: detail })}
      onPress={() => navigation.navigate('Pattern', { patternId })}
    />
  );
}

export function ObservationRow({ observation }) {
  const isNarrow = useIsNarrowLayout();
  const { subject, text, detail, changeText, isImprovement, patternId } = observation;
  if (patternId) return <PatternRow observation={observation} />;

  const changeColor = isImprovement ? colors.success : colors.textSecondary;
  return (
    <ListRow
      accessible
      {...SUBJECT_STYLES[subject]}
      title={text}
      subtitle={detail}
      trailing={changeText && !isNarrow && <Badge label={changeText} color={changeColor} />}
    />
  );
}
