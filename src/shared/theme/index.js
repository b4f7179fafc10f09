export { containerPresets } from './containerPresets';
export { textPresets } from './textPresets';
export { applyOpacity, colors, durations, radius, sizes, spacing, sunriseColors } from './tokens';
