import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/ServicesContext';
import { LabeledSwitch, ListRow, showToast } from '@/shared/components';
import { useLocalValue } from '@/shared/hooks/useLocalValue';
import { colors } from '@/shared/theme';
import { LOCAL_VALUES } from '@/storage/storageKeys';

export function AppLockSettingsRow() {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const [isEnabled, saveIsEnabled] = useLocalValue(LOCAL_VALUES.isAppLockEnabled, false);

  async function enableLock() {
    const result = await deviceLock.authenticate(t('applock.prompt'));
    if (result === 'unavailable') showToast(t('applock.unavailable'));
    if (result === 'success') saveIsEnabled(true);
  }

  return (
    <ListRow
      icon={Lock}
      color={colors.sleep}
      title={t('applock.title')}
      subtitle={t('applock.subtitle')}
      trailing={
        <LabeledSwitch
          label={t('applock.title')}
          value={isEnabled}
          onChange={isEnabled ? saveIsEnabled : enableLock}
        />
      }
    />
  );
}
