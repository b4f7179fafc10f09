import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { containerPresets, MAX_BAR_FONT_SCALE, sizes, spacing } from '@/shared/theme';
import { IconButton } from './IconButton';
import { Typography } from './Typography';

/** The header of a pushed screen. `leading` replaces the back button, and `children` the title. */
export function NavigationBar({ title, leading, trailing, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      {leading ?? (
        <IconButton icon={ChevronLeft} label={t('common.back')} onPress={navigation.goBack} />
      )}
      <View style={containerPresets.fill}>
        {title ? (
          <Typography
            role="heading"
            preset="subheading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            isCentered
          >
            {title}
          </Typography>
        ) : (
          children
        )}
      </View>
      {trailing ?? (title ? <View style={styles.spacer} /> : null)}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { ...containerPresets.row, minHeight: 60, paddingHorizontal: spacing.gutter },
  spacer: { width: sizes.touchTarget },
});
