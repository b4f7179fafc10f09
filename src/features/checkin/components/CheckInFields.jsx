import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/shared/components';
import { MAX_TEXT_LENGTHS, RATING_METRICS } from '@morrow/functions/domain/checkIns';
import { RatingField } from './RatingField';

/** The two sliders, with an intention for a morning check-in and a note for any other. */
export function CheckInFields({ control, isMorning }) {
  const { t } = useTranslation();
  const name = isMorning ? 'intention' : 'note';
  const maxLength = MAX_TEXT_LENGTHS[name];
  const { value, onChange } = useController({ control, name, rules: { maxLength } }).field;

  return (
    <>
      {RATING_METRICS.map((metric) => (
        <RatingField key={metric} control={control} metric={metric} />
      ))}
      <TextField
        multiline
        label={t(`checkin.${name}.label`)}
        placeholder={t(`checkin.${name}.placeholder`)}
        lengthLimit={maxLength}
        value={value}
        onChangeText={onChange}
      />
    </>
  );
}
