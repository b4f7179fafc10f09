import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { colors, containerPresets, radius } from '@/shared/theme';

export function UserBubble({ entry }) {
  return (
    <View style={styles.bubble}>
      <Typography color={colors.textOnAccent}>{entry.text}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...containerPresets.bubble,
    alignSelf: 'flex-end',
    maxWidth: '88%',
    backgroundColor: colors.textPrimary,
    borderWidth: 0,
    borderTopRightRadius: radius.tail,
  },
});
