import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CheckInSheet } from '@/features/checkin/components/CheckInSheet';
import { ListGroup, ListRow, Sheet, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors } from '@/shared/theme';
import { formatInstantTime, formatRelativeDate } from '@/shared/utils/dateFormats';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { EntryTextSheet } from './EntryTextSheet';
import { useEditEntry } from '../hooks/useEditEntry';

function EditEntrySheet({ entry, onClose }) {
  const { t } = useTranslation();
  const editEntry = useEditEntry();

  if (entry.kind === 'checkin') {
    return <CheckInSheet date={entry.localDate} entry={entry} onClose={onClose} />;
  }
  return (
    <EntryTextSheet
      entry={entry}
      title={t('journal.edit.title')}
      submitLabel={t('common.save')}
      onSubmit={async (text) => (await editEntry(entry, text)) && onClose()}
      onClose={onClose}
    />
  );
}

/** The sheet of a long-pressed entry, which the sheet of the chosen action replaces. */
export function EntryMenu({ entry, hasReply, onClose }) {
  const { t } = useTranslation();
  const date = formatRelativeDate(entry.localDate, useToday());
  const [action, setAction] = useState(null);

  if (action === 'edit') return <EditEntrySheet entry={entry} onClose={onClose} />;
  if (action === 'delete') {
    return <DeleteEntrySheet entry={entry} hasReply={hasReply} onClose={onClose} />;
  }
  return (
    <Sheet
      title={t('journal.menu.title', { date, time: formatInstantTime(entry.createdAt) })}
      onClose={onClose}
    >
      {entry.author === 'user' && entry.text !== '' && (
        <Typography color={colors.textSecondary} numberOfLines={2}>
          {entry.text}
        </Typography>
      )}
      <ListGroup>
        {entry.author === 'user' && (
          <ListRow icon={Pencil} title={t('common.edit')} onPress={() => setAction('edit')} />
        )}
        <ListRow
          icon={Trash}
          color={colors.danger}
          title={t('common.delete')}
          onPress={() => setAction('delete')}
        />
      </ListGroup>
    </Sheet>
  );
}
