import { StyleSheet, View } from 'react-native';

const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

/** Draws one bar for each of `levels`. Bars after `progress` (0 to 1) are dimmed. */
export function Waveform({ levels, color, progress = 1 }) {
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), backgroundColor: color },
            index >= progress * levels.length && styles.dimmedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    overflow: 'hidden',
  },
  bar: { flex: 1, minWidth: 2, borderRadius: 2 },
  dimmedBar: { opacity: 0.4 },
});
