import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Typography } from '@/shared/components';
import { colors, containerPresets, durations, sizes, spacing } from '@/shared/theme';
import { useMediaFile } from '../hooks/useMediaFile';

/** Fills its parent with the photo at `mediaPath`: cropped, or whole with `isExpanded`. */
export function EntryPhoto({ mediaPath, isExpanded = false }) {
  const { t } = useTranslation();
  const {
    data: uri,
    isFetching,
    isPaused,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['photo', mediaPath],
    queryFn: useMediaFile(mediaPath),
    // The file is usually on the device, and the system can remove it at any time.
    networkMode: 'offlineFirst',
    staleTime: 0,
  });

  if (uri) {
    return (
      <Image
        source={{ uri }}
        accessible={isExpanded}
        accessibilityLabel={t('journal.kinds.photo')}
        recyclingKey={mediaPath}
        contentFit={isExpanded ? 'contain' : 'cover'}
        // A disk cache would keep the photo after its entry or account is deleted.
        cachePolicy="memory"
        transition={durations.enter}
        style={containerPresets.fill}
      />
    );
  }
  if (isFetching) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textSubtle}
        style={containerPresets.fill}
      />
    );
  }
  return (
    <View style={styles.placeholder}>
      <ImageOff size={sizes.icon} color={colors.textSubtle} />
      <Typography preset="secondary" isCentered>
        {t(isPaused ? 'journal.photo.offline' : 'journal.photo.loadFailed')}
      </Typography>
      {isError && isExpanded && (
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={refetch} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { ...containerPresets.centered, flex: 1, gap: spacing.sm, padding: spacing.lg },
});
