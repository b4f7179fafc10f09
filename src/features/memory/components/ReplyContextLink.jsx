import { useNavigation } from '@react-navigation/native';
import Brain from 'lucide-react-native/icons/brain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable, Typography } from '@/shared/components';
import { colors, sizes, spacing } from '@/shared/theme';

export function ReplyContextLink({ reply }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!reply.context || reply.isCrisis) return null;

  return (
    <Touchable
      style={styles.link}
      onPress={() => navigation.navigate('ReplyContext', reply.context)}
    >
      <Brain size={sizes.smallIcon} color={colors.textSecondary} />
      <Typography preset="secondary" style={styles.label}>
        {t('memory.context.title')}
      </Typography>
      <ChevronRight size={sizes.smallIcon} color={colors.textSecondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps a full-size touch target in the height of one line.
  link: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
  label: { flexShrink: 1 },
});
