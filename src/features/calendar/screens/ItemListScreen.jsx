import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListGroup,
  ListRow,
  NavigationBar,
  QueryBoundary,
  Screen,
  Section,
} from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { isItemActive } from '@morrow/functions/domain/calendarItems';
import { ItemSheet } from '../components/ItemSheet';
import { NoItemsCard } from '../components/NoItemsCard';
import { useCalendarItems } from '../hooks/useCalendarItems';
import { formatItemSchedule } from '../utils/itemFormats';
import { ITEM_STYLES } from '../utils/itemStyles';

function groupItems(items, today) {
  const sortedItems = [...items].sort((first, second) => first.name.localeCompare(second.name));
  return [
    { name: 'current', items: sortedItems.filter((item) => isItemActive(item, today)) },
    { name: 'upcoming', items: sortedItems.filter((item) => item.startDate > today) },
    { name: 'stopped', items: sortedItems.filter((item) => item.endDate < today) },
  ].filter((group) => group.items.length > 0);
}

export function ItemListScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const calendar = useCalendarItems();
  const [selectedItem, setSelectedItem] = useState(null);
  const addItem = () => navigation.navigate('ItemForm', { startDate: today });
  const addButton = <IconButton icon={Plus} label={t('calendar.add')} onPress={addItem} />;

  return (
    <Screen header={<NavigationBar title={t('calendar.allItems')} trailing={addButton} />}>
      <QueryBoundary query={calendar}>
        {calendar.items.length === 0 && <NoItemsCard onAdd={addItem} />}
        {groupItems(calendar.items, today).map(({ name, items }) => (
          <Section key={name} title={t(`calendar.groups.${name}`)}>
            <ListGroup>
              {items.map((item) => (
                <ListRow
                  key={item.id}
                  {...ITEM_STYLES[item.kind]}
                  title={item.name}
                  subtitle={formatItemSchedule(item, today)}
                  onPress={() => setSelectedItem(item)}
                />
              ))}
            </ListGroup>
          </Section>
        ))}
      </QueryBoundary>
      {selectedItem && <ItemSheet item={selectedItem} onClose={() => setSelectedItem(null)} />}
    </Screen>
  );
}
