import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { colors, radius, spacing } from '@/shared/theme';
import { FactRow } from './FactRow';

/** One row of `buildFactRows`. Together, the rows of a section draw one card. */
export function FactListItem({ fact, section, isFirst, isLast }) {
  const { t } = useTranslation();

  return (
    <View style={styles.item}>
      {isFirst && (
        <Typography role="heading" preset="label" style={styles.heading}>
          {t(`memory.sections.${section}`)}
        </Typography>
      )}
      <View style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment]}>
        {!isFirst && <View style={styles.divider} />}
        <FactRow fact={fact} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.gutter },
  heading: { marginTop: spacing.lg, marginBottom: 10 },
  segment: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastSegment: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  divider: { height: 1, backgroundColor: colors.border },
});
