import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, ListGroup, ListRow, Sheet, Typography } from '@/shared/components';
import { colors, containerPresets } from '@/shared/theme';
import { getMediaPath } from '@morrow/functions/domain/media';
import { EntryPhoto } from './EntryPhoto';
import { EntryTextSheet } from './EntryTextSheet';
import { usePhotoDraft } from '../hooks/usePhotoDraft';

const SOURCE_ICONS = { camera: Camera, library: Images };

function PhotoSourceSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('journal.photo.add')} onClose={onClose}>
      <ListGroup>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <ListRow
            key={source}
            icon={icon}
            color={colors.accent}
            title={t(`journal.photo.${source}`)}
            onPress={() => onSelect(source)}
          />
        ))}
      </ListGroup>
      <Typography preset="caption" isCentered>
        {t('journal.photo.privacy')}
      </Typography>
    </Sheet>
  );
}

/** The composer's camera button, with the sheets that pick a photo and caption it. */
export function PhotoButton({ onSend }) {
  const { t } = useTranslation();
  const { draft, isPicking, pickPhoto, sendPhoto, discardPhoto } = usePhotoDraft({ onSend });
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);

  function selectSource(source) {
    setIsSourceSheetOpen(false);
    pickPhoto(source);
  }

  return (
    <>
      <IconButton
        icon={Camera}
        label={t('journal.photo.add')}
        isDisabled={isPicking}
        onPress={() => setIsSourceSheetOpen(true)}
      />
      {isSourceSheetOpen && (
        <PhotoSourceSheet onSelect={selectSource} onClose={() => setIsSourceSheetOpen(false)} />
      )}
      {draft && (
        <EntryTextSheet
          entry={draft}
          title={t('journal.kinds.photo')}
          submitLabel={t('journal.photo.send')}
          onSubmit={sendPhoto}
          onClose={discardPhoto}
        >
          <View style={styles.preview}>
            <EntryPhoto isExpanded mediaPath={getMediaPath(draft)} />
          </View>
        </EntryTextSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { ...containerPresets.card, aspectRatio: 4 / 3, overflow: 'hidden' },
});
