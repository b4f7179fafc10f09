import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { applyOpacity, colors, containerPresets, sizes } from '@/shared/theme';

const TRANSPARENT = applyOpacity(colors.screen, 0);
const COLORS_BY_EDGE = { top: [colors.screen, TRANSPARENT], bottom: [TRANSPARENT, colors.screen] };

/** Fades scrolling content into the screen at the `top` or `bottom` edge of its parent. */
export function EdgeFade({ edge, style }) {
  return (
    <Animated.View style={[styles.fade, { [edge]: 0 }, style]}>
      <LinearGradient colors={COLORS_BY_EDGE[edge]} style={containerPresets.fill} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, height: sizes.fade, pointerEvents: 'none' },
});
