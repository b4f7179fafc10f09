import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DayCheckIns } from '@/features/checkin/components/DayCheckIns';
import { DayTags } from '@/features/memory/components/DayTags';
import {
  Button,
  IconButton,
  MonthGrid,
  Notice,
  QueryBoundary,
  Screen,
  Skeleton,
  TitleBar,
} from '@/shared/components';
import { getMonth } from '@morrow/functions/domain/dates';
import { DateCell } from '../components/DateCell';
import { DayItems } from '../components/DayItems';
import { ItemSheet } from '../components/ItemSheet';
import { NoItemsCard } from '../components/NoItemsCard';
import { PushPermissionNotice } from '../components/PushPermissionNotice';
import { useCalendarItems } from '../hooks/useCalendarItems';
import { useMonthChecks } from '../hooks/useMonthChecks';
import { useSelectedDate } from '../hooks/useSelectedDate';
import { listDayItems } from '../utils/listDayItems';

export function CalendarScreen({ navigation }) {
  const { t } = useTranslation();
  const { today, date, selectDate, selectMonth } = useSelectedDate();
  const month = getMonth(date);
  const { items, experiments, ...itemsQuery } = useCalendarItems();
  const { checksByDate, ...checksQuery } = useMonthChecks(month);
  const [selectedItemId, setSelectedItemId] = useState(null);
  const selectedItem = items.find(({ id }) => id === selectedItemId);
  const isFuture = date > today;
  const hasReminders = items.some(({ reminder, endDate = today }) => reminder && endDate >= today);

  const addItem = () => navigation.navigate('ItemForm', { startDate: isFuture ? date : today });
  const renderDate = (cellDate) => (
    <DateCell
      date={cellDate}
      doneItems={items.filter(({ id }) => checksByDate[cellDate]?.[id]?.done)}
      isToday={cellDate === today}
      isSelected={cellDate === date}
      isMuted={cellDate > today}
      onPress={() => selectDate(cellDate)}
    />
  );

  const header = (
    <TitleBar title={t('common.tabs.Calendar')}>
      <IconButton
        icon={List}
        label={t('calendar.allItems')}
        onPress={() => navigation.navigate('ItemList')}
      />
      <IconButton icon={Plus} label={t('calendar.add')} onPress={addItem} />
    </TitleBar>
  );

  return (
    <Screen hasTabBar header={header}>
      <MonthGrid month={month} renderDate={renderDate} onChangeMonth={selectMonth} />
      {month !== getMonth(today) && (
        <Button
          isCompact
          variant="secondary"
          label={t('calendar.backToToday')}
          onPress={() => selectDate(today)}
        />
      )}
      <QueryBoundary
        query={checksQuery.status === 'loading' ? checksQuery : itemsQuery}
        skeleton={<Skeleton heights={[140, 70]} />}
      >
        {checksQuery.status !== 'ready' && !isFuture && (
          <Notice
            message={t(`calendar.checksUnavailable.${checksQuery.status}`)}
            actionLabel={t('common.retry')}
            onAction={checksQuery.status === 'error' ? checksQuery.refetch : undefined}
          />
        )}
        {items.length === 0 ? (
          <NoItemsCard onAdd={addItem} />
        ) : (
          <DayItems
            date={date}
            dayItems={listDayItems({ items, experiments, checksByDate }, date)}
            isFuture={isFuture}
            onSelectItem={setSelectedItemId}
          />
        )}
      </QueryBoundary>
      {hasReminders && <PushPermissionNotice message={t('calendar.remindersBlocked')} />}
      {!isFuture && <DayCheckIns date={date} />}
      {!isFuture && <DayTags date={date} />}
      {selectedItem && <ItemSheet item={selectedItem} onClose={() => setSelectedItemId(null)} />}
    </Screen>
  );
}
