import { useNavigation } from '@react-navigation/native';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button, Card, ListRow, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useCrisisContacts } from '../hooks/useCrisisContacts';
import { callNumber } from '../utils/crisisLinks';

export function CrisisHelpCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lines, emergencyNumber } = useCrisisContacts();
  const number = lines[0]?.number ?? emergencyNumber;

  return (
    <Card tint={colors.mood}>
      <ListRow
        isFlush
        icon={LifeBuoy}
        color={colors.mood}
        isIconFilled
        title={t('safety.heading')}
      />
      <Typography color={colors.textSecondary}>{t('safety.message')}</Typography>
      <Button
        isCompact
        icon={Phone}
        label={t('safety.call', { number })}
        onPress={() => callNumber(number)}
      />
      <Button
        isCompact
        variant="secondary"
        label={t('safety.moreHelp')}
        onPress={() => navigation.navigate('CrisisHelp')}
      />
    </Card>
  );
}
