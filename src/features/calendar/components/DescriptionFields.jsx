import { Controller, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SegmentedControl, TextField } from '@/shared/components';
import { MAX_DOSE_LENGTH, MAX_ITEM_NAME_LENGTH } from '@morrow/functions/domain/calendarItems';
import { validateName } from '../utils/itemFormValues';
import { ITEM_STYLES } from '../utils/itemStyles';

/** The kind and name of an item, and the dose of a supplement. */
export function DescriptionFields({ control }) {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind' }).field;
  const kindOptions = Object.keys(ITEM_STYLES).map((value) => ({
    value,
    label: t(`calendar.kinds.${value}`),
  }));

  const renderTextField = ({ name, placeholder, ...rules }) => (
    <Controller
      control={control}
      name={name}
      rules={rules}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={t(`calendar.form.${name}`)}
          placeholder={placeholder}
          lengthLimit={rules.maxLength}
          returnKeyType="done"
          error={fieldState.error?.message}
          value={field.value}
          onChangeText={field.onChange}
        />
      )}
    />
  );

  return (
    <>
      <SegmentedControl
        label={t('calendar.form.kind')}
        options={kindOptions}
        value={kind.value}
        onChange={kind.onChange}
      />
      {renderTextField({
        name: 'name',
        placeholder: t(`calendar.form.namePlaceholders.${kind.value}`),
        maxLength: MAX_ITEM_NAME_LENGTH,
        validate: validateName,
      })}
      {kind.value === 'supplement' &&
        renderTextField({
          name: 'dose',
          placeholder: t('calendar.form.dosePlaceholder'),
          maxLength: MAX_DOSE_LENGTH,
        })}
    </>
  );
}
