import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, containerPresets, radius, sizes } from '@/shared/theme';

const ICON_TO_DISC_RATIO = 0.46;

export function IconDisc({ icon: Icon, color, isFilled = false, size = sizes.touchTarget }) {
  const backgroundColor = isFilled ? color : applyOpacity(color, 0.16);
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon size={size * ICON_TO_DISC_RATIO} color={isFilled ? colors.textOnAccent : color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { ...containerPresets.centered, borderRadius: radius.full },
});
