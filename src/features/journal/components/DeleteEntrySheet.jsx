import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, CheckboxCard, Sheet, Typography } from '@/shared/components';
import { colors } from '@/shared/theme';
import { useDeleteEntry } from '../hooks/useDeleteEntry';

export function DeleteEntrySheet({ entry, hasReply, onClose }) {
  const { t } = useTranslation();
  const deleteEntry = useDeleteEntry();
  // Without the checkbox, this covers a reply that the server stores before the deletion arrives.
  const [includesReply, setIncludesReply] = useState(entry.author === 'user');

  async function confirmDeletion() {
    if (await deleteEntry(entry, { includesReply })) onClose();
  }

  return (
    <Sheet
      title={t(`journal.deletion.${entry.author}.title`)}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={t('common.delete')} onPress={confirmDeletion} />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Typography color={colors.textSecondary}>
        {t(`journal.deletion.${entry.author}.message`)}
      </Typography>
      {hasReply && (
        <CheckboxCard
          label={t('journal.deletion.includeReply')}
          value={includesReply}
          onChange={setIncludesReply}
        />
      )}
    </Sheet>
  );
}
