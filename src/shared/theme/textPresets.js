import { colors } from './tokens';

function createPreset(fontSize, lineHeight, fontWeight, overrides) {
  return { fontSize, lineHeight, fontWeight, color: colors.textPrimary, ...overrides };
}

const tabularFigures = { fontVariant: ['tabular-nums'] };

/** The limit for text in a fixed bar, which would otherwise leave no room for the content. */
export const MAX_BAR_FONT_SCALE = 1.3;

export const textPresets = {
  clock: createPreset(88, 100, '700', { letterSpacing: -3, ...tabularFigures }),
  wheel: createPreset(64, 74, '700', { letterSpacing: -2, ...tabularFigures }),
  display: createPreset(48, 56, '800', { letterSpacing: -1.6 }),
  title: createPreset(36, 42, '800', { letterSpacing: -1.2 }),
  statement: createPreset(28, 34, '800', { letterSpacing: -0.8 }),
  figure: createPreset(28, 34, '700', { letterSpacing: -0.5, ...tabularFigures }),
  heading: createPreset(22, 28, '700', { letterSpacing: -0.4 }),
  subheading: createPreset(17, 22, '700', { letterSpacing: -0.2 }),
  lead: createPreset(18, 26, '400', { color: colors.textSecondary }),
  body: createPreset(16, 22, '400'),
  secondary: createPreset(14, 20, '400', { color: colors.textSecondary }),
  control: createPreset(14, 18, '600'),
  caption: createPreset(12, 17, '400', { color: colors.textSubtle }),
  badge: createPreset(12, 16, '600'),
  label: createPreset(11, 15, '700', {
    color: colors.textSubtle,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  }),
};
