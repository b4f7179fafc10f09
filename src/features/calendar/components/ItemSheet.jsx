import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { useItemMenu } from '../hooks/useItemMenu';
import { formatItemSchedule } from '../utils/itemFormats';

export function ItemSheet({ item, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const actions = useItemMenu(item, today);

  return (
    <Sheet title={item.name} onClose={onClose}>
      <Typography preset="secondary">{formatItemSchedule(item, today)}</Typography>
      <ListGroup>
        {actions.map(({ name, icon, color, onSelect }) => (
          <ListRow
            key={name}
            icon={icon}
            color={color}
            title={t(`calendar.actions.${name}.title`)}
            subtitle={t(`calendar.actions.${name}.hint`)}
            trailing={false}
            onPress={() => {
              onClose();
              onSelect();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
