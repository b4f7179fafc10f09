import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme';

export function OfflineNote() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Badge
      icon={WifiOff}
      color={colors.sleep}
      label={t('journal.status.offline')}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      style={styles.note}
    />
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'center', marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
