import { colors, radius, spacing } from './tokens';

const bordered = { borderWidth: 1, borderColor: colors.border };

export const containerPresets = {
  card: { ...bordered, backgroundColor: colors.card, borderRadius: radius.card },
  control: { ...bordered, backgroundColor: colors.card, borderRadius: radius.control },
  bubble: {
    ...bordered,
    backgroundColor: colors.raised,
    borderRadius: radius.bubble,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
};
