import { colors, radius, spacing } from './tokens';

const bordered = { borderWidth: 1, borderColor: colors.border };
const bubbleShape = { borderRadius: radius.bubble, paddingHorizontal: 14, paddingVertical: 10 };

export const containerPresets = {
  card: { ...bordered, backgroundColor: colors.card, borderRadius: radius.card },
  control: { ...bordered, backgroundColor: colors.card, borderRadius: radius.control },
  bubble: {
    ...bordered,
    backgroundColor: colors.raised,
    ...bubbleShape,
  },
  userBubble: {
    alignSelf: 'flex-end',
    maxWidth: '88%',
    backgroundColor: colors.textPrimary,
    ...bubbleShape,
    borderTopRightRadius: radius.tail,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrappingRow: { flexDirection: 'row', alignItems: 'center', flexWrap: 'wrap', gap: spacing.sm },
  chipRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  fill: { flex: 1 },
};
