import Download from 'lucide-react-native/icons/download';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { AppLockSettingsRow } from '@/features/applock/components/AppLockSettingsRow';
import { LabeledSwitch, ListGroup, ListRow, Section } from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { colors } from '@/shared/theme';
import { NavigationRow } from './NavigationRow';

function TrainingConsentRow() {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const title = t('settings.training.title');

  return (
    <ListRow
      icon={Sparkles}
      color={colors.accent}
      title={title}
      subtitle={t('settings.training.subtitle')}
      trailing={
        <LabeledSwitch
          label={title}
          value={user.trainingConsent}
          onChange={(trainingConsent) => updateUser({ trainingConsent })}
        />
      }
    />
  );
}

export function PrivacySettings() {
  const { t } = useTranslation();

  return (
    <>
      <Section title={t('settings.sections.privacy')}>
        <ListGroup>
          <AppLockSettingsRow />
          <TrainingConsentRow />
        </ListGroup>
      </Section>
      <Section title={t('settings.sections.data')}>
        <ListGroup>
          <NavigationRow
            icon={Download}
            color={colors.hrv}
            textKey="settings.export"
            screenName="Export"
          />
          <NavigationRow
            icon={ShieldOff}
            color={colors.warning}
            textKey="settings.withdrawal"
            screenName="DeleteAccount"
            params={{ reason: 'withdrawal' }}
          />
          <NavigationRow
            icon={Trash}
            color={colors.danger}
            textKey="settings.deletion"
            screenName="DeleteAccount"
            params={{ reason: 'deletion' }}
          />
        </ListGroup>
      </Section>
    </>
  );
}
