import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { useAuth } from '@/features/auth/hooks/useAuth';
import { SubscriptionCard } from '@/features/subscription/components/SubscriptionCard';
import {
  Button,
  ListGroup,
  ListRow,
  NavigationBar,
  PageHeading,
  Screen,
  Section,
  Typography,
} from '@/shared/components';
import { colors } from '@/shared/theme';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { signOut } = useAuth();

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading title={t('settings.title')} />
      <SubscriptionCard />
      <Section title={t('settings.support')}>
        <ListGroup>
          <ListRow
            icon={LifeBuoy}
            color={colors.mood}
            title={t('settings.crisisHelp.title')}
            subtitle={t('settings.crisisHelp.subtitle')}
            onPress={() => navigation.navigate('CrisisHelp')}
          />
        </ListGroup>
      </Section>
      <Button variant="secondary" label={t('settings.signOut')} onPress={signOut} />
      <Typography preset="caption" isCentered>
        {t('settings.disclaimer')}
      </Typography>
    </Screen>
  );
}
