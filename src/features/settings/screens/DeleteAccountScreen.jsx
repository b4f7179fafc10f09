import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuth } from '@/features/auth/hooks/useAuth';
import {
  Button,
  ListGroup,
  ListRow,
  NavigationBar,
  Notice,
  PageHeading,
  Screen,
  TextField,
} from '@/shared/components';
import { colors } from '@/shared/theme';

/** `route.params.reason` is `deletion` or `withdrawal`, and selects the explanation. */
export function DeleteAccountScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { deleteAccount } = useAuth();
  const { mutate, isPending, isError } = useMutation({ mutationFn: deleteAccount });
  const [confirmationText, setConfirmationText] = useState('');
  const { reason } = route.params;
  const isConfirmed =
    confirmationText.trim().toUpperCase() === t('settings.deletion.confirmationWord');

  const footer = (
    <>
      <TextField
        label={t('settings.deletion.confirmationLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={confirmationText}
        error={isError && t('settings.deletion.failed')}
        onChangeText={setConfirmationText}
      />
      <Button
        variant="danger"
        label={t(isError ? 'common.retry' : 'settings.deletion.confirm')}
        isDisabled={!isConfirmed}
        isLoading={isPending}
        onPress={mutate}
      />
    </>
  );

  return (
    <Screen header={<NavigationBar />} footer={footer}>
      <PageHeading
        title={t(`settings.${reason}.title`)}
        subtitle={t(`settings.${reason}.explanation`)}
      />
      <Notice message={t('settings.deletion.subscriptionNote')} />
      <ListGroup>
        <ListRow
          icon={Download}
          color={colors.hrv}
          title={t('settings.deletion.exportFirst')}
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </Screen>
  );
}
