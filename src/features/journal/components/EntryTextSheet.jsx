import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, Sheet } from '@/shared/components';
import { hasValidText, TEXT_LIMITS } from '@morrow/functions/domain/entries';

/** A form for the text of `entry`, below `children`. An entry without `text` is an unsent draft. */
export function EntryTextSheet({ entry, title, submitLabel, onSubmit, onClose, children }) {
  const { t } = useTranslation();
  const { kind } = entry;
  const isDraft = entry.text === undefined;
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { text: entry.text ?? '' },
  });
  const { isDirty, isSubmitting } = formState;

  return (
    <Sheet
      title={title}
      hasUnsavedChanges={isDraft || isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={isSubmitting}
          onPress={handleSubmit(({ text }) => onSubmit(text))}
        />
      }
    >
      {children}
      <FormTextField
        multiline
        control={control}
        name="text"
        label={t(`journal.textLabels.${kind}`)}
        lengthLimit={TEXT_LIMITS[kind].maxLength}
        validate={(text) => hasValidText({ kind, text }) || t('journal.edit.empty')}
      />
    </Sheet>
  );
}
