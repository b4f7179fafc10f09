import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { SubscriptionCard } from '@/features/subscription/components/SubscriptionCard';
import {
  ListGroup,
  NavigationBar,
  PageHeading,
  Screen,
  Section,
  Typography,
} from '@/shared/components';
import { useIsEntitled } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { LockedFeatureSettings, UnlockedFeatureSettings } from '../components/FeatureSettings';
import { NavigationRow } from '../components/NavigationRow';
import { PrivacySettings } from '../components/PrivacySettings';
import { SignOutButton } from '../components/SignOutButton';
import { useAccountEmail } from '../hooks/useAccountEmail';

export function SettingsScreen() {
  const { t } = useTranslation();
  const email = useAccountEmail();
  const isEntitled = useIsEntitled();

  return (
    <Screen header={<NavigationBar />}>
      <PageHeading
        title={t('settings.title')}
        subtitle={email && t('settings.signedInAs', { email })}
      />
      <SubscriptionCard />
      {isEntitled ? <UnlockedFeatureSettings /> : <LockedFeatureSettings />}
      <PrivacySettings />
      <Section title={t('settings.sections.support')}>
        <ListGroup>
          <NavigationRow
            icon={LifeBuoy}
            color={colors.mood}
            textKey="settings.crisisHelp"
            screenName="CrisisHelp"
          />
          <NavigationRow
            icon={ShieldCheck}
            textKey="legal.documents.Privacy"
            screenName="Privacy"
          />
          <NavigationRow icon={FileText} textKey="legal.documents.Terms" screenName="Terms" />
        </ListGroup>
      </Section>
      <SignOutButton />
      <Typography preset="caption" isCentered>
        {t('settings.disclaimer')}
      </Typography>
    </Screen>
  );
}
