import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Typography } from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import { AudioPlayer } from './AudioPlayer';
import { EntryPhoto } from './EntryPhoto';
import { EntryTouchable } from './EntryTouchable';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

function PhotoThumbnail({ entry, onOpenMenu }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const aspectRatio = Math.min(Math.max(entry.aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  return (
    <EntryTouchable
      aria-label={t('journal.photo.open')}
      onPress={() => navigation.navigate('JournalPhoto', { mediaPath: entry.photoUrl })}
      onOpenMenu={onOpenMenu}
      style={[styles.thumbnail, { aspectRatio }]}
    >
      <EntryPhoto mediaPath={entry.photoUrl} />
    </EntryTouchable>
  );
}

export function UserBubble({ entry, onOpenMenu }) {
  return (
    <View style={[styles.bubble, entry.kind !== 'text' && styles.mediaBubble]}>
      {entry.kind === 'photo' && <PhotoThumbnail entry={entry} onOpenMenu={onOpenMenu} />}
      <View style={styles.content}>
        {entry.kind === 'voice' && (
          // The key releases the player when the list recycles this row for another entry.
          <AudioPlayer
            key={entry.id}
            recording={entry}
            onOpenMenu={onOpenMenu}
            style={styles.player}
          />
        )}
        {entry.text !== '' && (
          <EntryTouchable onOpenMenu={onOpenMenu} style={styles.text}>
            <Typography color={colors.textOnAccent}>{entry.text}</Typography>
          </EntryTouchable>
        )}
      </View>
    </View>
  );
}

// A photo reaches the edges of the bubble, so only the content below it is padded and filled.
const { paddingHorizontal, paddingVertical, backgroundColor, ...bubbleFrame } =
  containerPresets.userBubble;

const styles = StyleSheet.create({
  bubble: { ...bubbleFrame, overflow: 'hidden' },
  mediaBubble: { width: 280 },
  content: { backgroundColor },
  thumbnail: { backgroundColor: colors.raised },
  player: { paddingBottom: 0 },
  text: { paddingHorizontal, paddingVertical },
});
