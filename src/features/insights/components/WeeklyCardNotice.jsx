import { useNavigation } from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useUnseenWeeklyCard } from '../hooks/useUnseenWeeklyCard';

export function WeeklyCardNotice() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unseenWeekStart } = useUnseenWeeklyCard();
  if (!unseenWeekStart) return null;

  return (
    <Chip
      icon={Sparkles}
      color={colors.accent}
      label={t('insights.weekly.notice')}
      aria-label={t('insights.weekly.noticeLabel')}
      onPress={() => navigation.navigate('Insights', { view: 'weekly' })}
    />
  );
}
