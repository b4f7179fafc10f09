export { containerPresets } from './containerPresets';
export { MAX_BAR_FONT_SCALE, textPresets } from './textPresets';
export { applyOpacity, colors, durations, radius, sizes, spacing, sunriseColors } from './tokens';
