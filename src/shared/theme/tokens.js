export const colors = {
  screen: '#0B0B0E',
  card: '#15161A',
  raised: '#1C1E24',
  control: '#252830',
  selectedControl: '#323642',
  border: '#2A2D35',
  outline: '#3A3E49',
  backdrop: '#000000',

  textPrimary: '#F5F5F7',
  textSecondary: '#A6ACB6',
  textSubtle: '#8B92A0',
  textOnAccent: '#0B0B0E',

  mood: '#FF8FB1',
  energy: '#FFB86B',
  sleep: '#8C9BFF',
  steps: '#3DDC97',
  habit: '#3DDC97',
  hrv: '#4FD1E8',
  supplement: '#4FD1E8',
  weight: '#C39BFF',
  heart: '#FF7A6B',

  accent: '#FFB86B',
  success: '#3DDC97',
  warning: '#FFB86B',
  danger: '#FF7A6B',
};

export const sunriseColors = {
  sunTop: '#FFDFA6',
  sunBottom: '#FF8A6B',
  horizon: '#E8765C',
  lowerSky: '#7A3552',
  upperSky: '#282150',
  reflection: '#F08A5D',
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48, gutter: 20 };

export const radius = { tail: 6, control: 14, bubble: 18, card: 20, sheet: 28, full: 999 };

export const sizes = { touchTarget: 44, button: 56, icon: 20, smallIcon: 14, fade: 16 };

export const durations = { enter: 220, progress: 600 };

/** Returns `hexColor` (`#RRGGBB`) with an alpha channel of `opacity` (0 to 1). */
export function applyOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return hexColor + alpha.padStart(2, '0');
}
