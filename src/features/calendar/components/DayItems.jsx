import { useTranslation } from 'react-i18next';
import { Card, ListGroup, Section, Typography } from '@/shared/components';
import { formatDate } from '@/shared/utils/dateFormats';
import { DayItemRow } from './DayItemRow';
import { useItemActions } from '../hooks/useItemActions';

export function DayItems({ date, dayItems, isFuture, onSelectItem }) {
  const { t } = useTranslation();
  const { checkItem } = useItemActions();
  const doneCount = dayItems.filter(({ isDone }) => isDone).length;
  const totalCount = dayItems.filter(({ isDue, isDone }) => isDue || isDone).length;
  const hasProgress = totalCount > 0 && !isFuture;

  return (
    <Section
      title={formatDate(date, 'weekdayDayMonth')}
      detail={hasProgress && t('calendar.progress', { doneCount, totalCount })}
    >
      {dayItems.length === 0 ? (
        <Card>
          <Typography preset="secondary">{t('calendar.nothingPlanned')}</Typography>
        </Card>
      ) : (
        <ListGroup>
          {dayItems.map((dayItem) => (
            <DayItemRow
              key={dayItem.item.id}
              dayItem={dayItem}
              isFuture={isFuture}
              onPress={() => onSelectItem(dayItem.item.id)}
              onToggle={() => checkItem(dayItem.item, { date, done: !dayItem.isDone })}
            />
          ))}
        </ListGroup>
      )}
      {isFuture && totalCount > 0 && (
        <Typography preset="caption" isCentered>
          {t('calendar.futureHint')}
        </Typography>
      )}
    </Section>
  );
}
