import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components';
import { useUser } from '@/shared/hooks/useUser';
import { COACH_APPEARANCE } from '../utils/coachAppearance';

export function CoachStyleChip() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { coachStyle } = useUser();
  const name = t(`coach.styles.${coachStyle}.name`);

  return (
    <Chip
      {...COACH_APPEARANCE[coachStyle]}
      label={name}
      aria-label={t('coach.chipLabel', { name })}
      onPress={() => navigation.navigate('CoachStyle')}
    />
  );
}
