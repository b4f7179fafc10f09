import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, containerPresets, sizes, spacing } from '@/shared/theme';
import { IconDisc } from './IconDisc';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** With larger text than this, the icon gives its width to the words. */
const MAX_FONT_SCALE_WITH_ICON = 1.4;

/**
 * An icon disc, a title with a subtitle, and `trailing` content. With `onPress` the row is a button
 * and `trailing` defaults to a chevron. `isFlush` removes the padding, for use inside a Card.
 */
export function ListRow({
  icon,
  color = colors.textSecondary,
  isIconFilled,
  title,
  subtitle,
  trailing,
  isFlush = false,
  ...containerProps
}) {
  const { fontScale } = useWindowDimensions();
  const hasIcon = icon && fontScale <= MAX_FONT_SCALE_WITH_ICON;
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, !isFlush && styles.padded]} {...containerProps}>
      {hasIcon && <IconDisc icon={icon} color={color} isFilled={isIconFilled} />}
      <View style={containerPresets.fill}>
        <Typography preset="subheading">{title}</Typography>
        {Boolean(subtitle) && <Typography preset="secondary">{subtitle}</Typography>}
      </View>
      {trailing ?? (isPressable && <ChevronRight size={sizes.icon} color={colors.textSubtle} />)}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { ...containerPresets.row, minHeight: sizes.touchTarget },
  padded: { paddingVertical: spacing.md },
});
