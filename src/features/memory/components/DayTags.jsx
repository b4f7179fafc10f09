import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Card,
  Chip,
  IconButton,
  Button,
  QueryBoundary,
  Section,
  Sheet,
  Skeleton,
  Typography,
} from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { TAGS } from '@morrow/functions/domain/tags';
import { useDayTags } from '../hooks/useDayTags';
import { TAG_STYLES } from '../utils/tagStyles';

function TagSheet({ tags, onCorrect, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t('memory.dayTags.sheetTitle')}
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Typography preset="secondary">{t('memory.dayTags.hint')}</Typography>
      <View style={containerPresets.chipRow}>
        {TAGS.map((tag) => (
          <Chip
            key={tag}
            {...TAG_STYLES[tag]}
            label={t(`memory.tags.${tag}`)}
            isSelected={Boolean(tags[tag])}
            onPress={() => onCorrect(tag, !tags[tag])}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Shows the tags of `date`, with a sheet to correct them. */
export function DayTags({ date }) {
  const { t } = useTranslation();
  const { tags, correctTag, ...loadState } = useDayTags(date);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const presentTags = TAGS.filter((tag) => tags[tag]);
  const isEmpty = presentTags.length === 0;

  return (
    <Section title={t('memory.dayTags.title')}>
      <QueryBoundary query={loadState} skeleton={<Skeleton heights={[78]} />}>
        <Card style={containerPresets.row}>
          <View style={[containerPresets.wrappingRow, containerPresets.fill]}>
            {isEmpty && <Typography preset="secondary">{t('memory.dayTags.none')}</Typography>}
            {presentTags.map((tag) => (
              <Badge key={tag} {...TAG_STYLES[tag]} label={t(`memory.tags.${tag}`)} />
            ))}
          </View>
          <IconButton
            icon={isEmpty ? Plus : Pencil}
            label={t(isEmpty ? 'memory.dayTags.add' : 'memory.dayTags.correct')}
            onPress={() => setIsSheetOpen(true)}
          />
        </Card>
      </QueryBoundary>
      {isSheetOpen && (
        <TagSheet tags={tags} onCorrect={correctTag} onClose={() => setIsSheetOpen(false)} />
      )}
    </Section>
  );
}
