import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LegalLinks } from '@/features/legal/components/LegalLinks';
import { Button, Notice, Screen, Sunrise, Typography } from '@/shared/components';
import { spacing } from '@/shared/theme';
import { AppleMark, GoogleMark } from '../components/ProviderMarks';
import { useAuth } from '../hooks/useAuth';

const PROVIDER_BUTTONS = [
  { provider: 'apple', icon: AppleMark, variant: 'primary' },
  { provider: 'google', icon: GoogleMark, variant: 'secondary' },
];

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { signIn } = useAuth();
  const insets = useSafeAreaInsets();
  const [pictureHeight, setPictureHeight] = useState(0);
  const {
    mutate,
    isPending,
    isError,
    variables: latestProvider,
  } = useMutation({ mutationFn: signIn });

  return (
    <Screen backdrop={<Sunrise horizonY={pictureHeight * 0.8} sunRadius={pictureHeight * 0.195} />}>
      <View
        style={styles.pictureArea}
        onLayout={({ nativeEvent }) => setPictureHeight(insets.top + nativeEvent.layout.height)}
      />
      <Typography role="heading" preset="display" isCentered>
        {t('common.appName')}
      </Typography>
      <Typography preset="lead" isCentered style={styles.pitch}>
        {t('auth.pitch')}
      </Typography>
      {isError && (
        <Notice
          message={t('auth.signInFailed')}
          actionLabel={t('common.retry')}
          onAction={() => mutate(latestProvider)}
        />
      )}
      {PROVIDER_BUTTONS.map(({ provider, icon, variant }) => (
        <Button
          key={provider}
          label={t(`auth.continueWith.${provider}`)}
          icon={icon}
          variant={variant}
          isDisabled={isPending}
          isLoading={isPending && provider === latestProvider}
          onPress={() => mutate(provider)}
        />
      ))}
      <LegalLinks note={t('auth.storageNote')} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pictureArea: { flexGrow: 1, minHeight: 96 },
  pitch: { marginBottom: spacing.xl },
});
