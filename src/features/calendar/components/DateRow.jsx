import { useState } from 'react';
import { Button, ListRow, MonthGrid, Sheet } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { formatRelativeDate } from '@/shared/utils/dateFormats';
import { getMonth } from '@morrow/functions/domain/dates';
import { DateCell } from './DateCell';

/** A row that picks a date. With `emptyLabel`, `value` can be null and opens at `defaultDate`. */
export function DateRow({ icon, label, emptyLabel, defaultDate, value, onChange }) {
  const today = useToday();
  const [visibleMonth, setVisibleMonth] = useState(null);

  function selectDate(date) {
    onChange(date);
    setVisibleMonth(null);
  }

  return (
    <>
      <ListRow
        icon={icon}
        title={label}
        subtitle={value ? formatRelativeDate(value, today) : emptyLabel}
        onPress={() => setVisibleMonth(getMonth(value ?? defaultDate))}
      />
      {visibleMonth && (
        <Sheet
          title={label}
          onClose={() => setVisibleMonth(null)}
          footer={
            emptyLabel && (
              <Button variant="secondary" label={emptyLabel} onPress={() => selectDate(null)} />
            )
          }
        >
          <MonthGrid
            hasFixedHeight
            month={visibleMonth}
            renderDate={(date) => (
              <DateCell
                date={date}
                isToday={date === today}
                isSelected={date === value}
                onPress={() => selectDate(date)}
              />
            )}
            onChangeMonth={setVisibleMonth}
          />
        </Sheet>
      )}
    </>
  );
}
