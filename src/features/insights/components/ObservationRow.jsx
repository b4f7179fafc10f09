import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge, ListRow } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { SUBJECT_STYLES } from '../utils/subjectStyles';

function PatternRow({ patternId, ...rowProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastPatternRun } = useUser();

  return lastPatternRun?.significantPatternIds.includes(patternId) ? (
    <ListRow {...rowProps} onPress={() => navigation.navigate('Pattern', { patternId })} />
  ) : (
    <ListRow {...rowProps} color={colors.textSubtle} subtitle={t('insights.weekly.withdrawn')} />
  );
}

export function ObservationRow({ observation }) {
  const { subject, text, detail, changeText, isImprovement, patternId } = observation;
  const rowProps = { ...SUBJECT_STYLES[subject], accessible: true, title: text, subtitle: detail };
  if (patternId) return <PatternRow patternId={patternId} {...rowProps} />;

  const changeColor = isImprovement ? colors.success : colors.textSecondary;
  return (
    <ListRow
      {...rowProps}
      trailing={changeText && <Badge label={changeText} color={changeColor} />}
    />
  );
}
