import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup, Section, SegmentedControl, WeekdayPicker } from '@/shared/components';
import { DateRow } from './DateRow';
import { FieldError } from './FieldError';
import { validateEndDate, validateWeekdays } from '../utils/itemFormValues';
import { ITEM_STYLES } from '../utils/itemStyles';

export function ScheduleFields({ control }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'calendar.form' });
  const kind = useWatch({ control, name: 'kind' });
  const isOnce = useController({ control, name: 'isOnce' }).field;
  const startDate = useController({ control, name: 'startDate', rules: { deps: 'endDate' } }).field;
  const endDate = useController({ control, name: 'endDate', rules: { validate: validateEndDate } });
  const weekdays = useController({
    control,
    name: 'daysOfWeek',
    rules: { validate: validateWeekdays, deps: 'endDate' },
  });
  const isRepeating = !isOnce.value;

  return (
    <Section title={t('schedule')}>
      <SegmentedControl
        label={t('schedule')}
        options={[
          { value: false, label: t('repeats') },
          { value: true, label: t('once') },
        ]}
        value={isOnce.value}
        onChange={isOnce.onChange}
      />
      {isRepeating && (
        <>
          <WeekdayPicker
            color={ITEM_STYLES[kind].color}
            value={weekdays.field.value}
            onChange={weekdays.field.onChange}
          />
          <FieldError error={weekdays.fieldState.error} />
        </>
      )}
      <ListGroup>
        <DateRow
          icon={CalendarCheck}
          label={t(isRepeating ? 'startDate' : 'date')}
          value={startDate.value}
          onChange={startDate.onChange}
        />
        {isRepeating && (
          <DateRow
            icon={CalendarX}
            label={t('endDate')}
            emptyLabel={t('noEndDate')}
            defaultDate={startDate.value}
            value={endDate.field.value}
            onChange={endDate.field.onChange}
          />
        )}
      </ListGroup>
      {isRepeating && <FieldError error={endDate.fieldState.error} />}
    </Section>
  );
}
