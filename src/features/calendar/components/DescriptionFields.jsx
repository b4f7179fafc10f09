import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, SegmentedControl } from '@/shared/components';
import { MAX_DOSE_LENGTH, MAX_ITEM_NAME_LENGTH } from '@morrow/functions/domain/calendarItems';
import { DEFAULT_TIME } from './TimeRow';
import { validateName } from '../utils/itemFormValues';
import { ITEM_STYLES } from '../utils/itemStyles';

/** The kind and name of an item, and the dose of a supplement. */
export function DescriptionFields({ control }) {
  const { t } = useTranslation();
  const kind = useController({ control, name: 'kind' }).field;
  const time = useController({ control, name: 'time' }).field;
  const reminder = useController({ control, name: 'reminder' }).field;
  const kindOptions = Object.keys(ITEM_STYLES).map((value) => ({
    value,
    label: t(`calendar.kinds.${value}`),
  }));

  function changeKind(newKind) {
    kind.onChange(newKind);
    if (newKind !== 'reminder') return;
    reminder.onChange(true);
    time.onChange(time.value ?? DEFAULT_TIME);
  }

  return (
    <>
      <SegmentedControl
        label={t('calendar.form.kind')}
        options={kindOptions}
        value={kind.value}
        onChange={changeKind}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('calendar.form.name')}
        placeholder={t(`calendar.form.namePlaceholders.${kind.value}`)}
        lengthLimit={MAX_ITEM_NAME_LENGTH}
        validate={validateName}
        returnKeyType="done"
      />
      {kind.value === 'supplement' && (
        <FormTextField
          control={control}
          name="dose"
          label={t('calendar.form.dose')}
          placeholder={t('calendar.form.dosePlaceholder')}
          lengthLimit={MAX_DOSE_LENGTH}
          returnKeyType="done"
        />
      )}
    </>
  );
}
