import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable, Typography } from '@/shared/components';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';

const LEGAL_SCREENS = ['Terms', 'Privacy'];

/** A line of small print above the links to the terms and the privacy notice. */
export function LegalLinks({ note }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      {note && (
        <Typography preset="caption" color={colors.textSecondary} isCentered>
          {note}
        </Typography>
      )}
      <View style={styles.links}>
        {LEGAL_SCREENS.map((screenName) => (
          <Touchable
            key={screenName}
            role="link"
            onPress={() => navigation.navigate(screenName)}
            style={styles.link}
          >
            <Typography preset="caption" color={colors.textSecondary} style={styles.linkText}>
              {t(`legal.links.${screenName}`)}
            </Typography>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', justifyContent: 'center', marginVertical: -10 },
  link: {
    ...containerPresets.centered,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
  },
  linkText: { textDecorationLine: 'underline' },
});
