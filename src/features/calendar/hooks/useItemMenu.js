import { useNavigation } from '@react-navigation/native';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { requestConfirmation } from '@/shared/components';
import { colors } from '@/shared/theme';
import { addDays, getMonth } from '@morrow/functions/domain/dates';
import { isItemTestable } from '@morrow/functions/domain/experiments';
import { useCalendarItems } from './useCalendarItems';
import { useItemActions } from './useItemActions';
import { useMonthChecks } from './useMonthChecks';

/** Returns the actions that apply to `item`. Their texts are in `calendar.actions.<name>`. */
export function useItemMenu(item, today) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { experiments } = useCalendarItems();
  const { checksByDate } = useMonthChecks(getMonth(today));
  const { updateItem, deleteItem } = useItemActions();

  const experiment = experiments.find(
    ({ itemId, status }) => itemId === item.id && status === 'running',
  );
  const stopDate = checksByDate[today]?.[item.id]?.done ? today : addDays(today, -1);
  const isStopped = item.endDate <= stopDate;
  const isOneOffReminder = item.kind === 'reminder' && item.startDate === item.endDate;

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('calendar.deletion.title', { name: item.name }),
      message: t('calendar.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteItem(item);
  }

  const editAction = {
    name: 'edit',
    icon: Pencil,
    onSelect: () => navigation.navigate('ItemForm', { item }),
  };

  // Stopping or deleting the item would leave its experiment without data.
  if (experiment) {
    const onSelect = () => navigation.navigate('Experiment', { experimentId: experiment.id });
    return [{ name: 'experiment', icon: FlaskConical, color: colors.accent, onSelect }, editAction];
  }
  return [
    isItemTestable(item, today) && {
      name: 'test',
      icon: FlaskConical,
      color: colors.accent,
      onSelect: () => navigation.navigate('ExperimentSetup', { itemId: item.id }),
    },
    editAction,
    isStopped &&
      !isOneOffReminder && {
        name: 'resume',
        icon: CirclePlay,
        onSelect: () => updateItem(item, { endDate: undefined }),
      },
    !isStopped &&
      item.startDate <= stopDate && {
        name: 'stop',
        icon: CirclePause,
        onSelect: () => updateItem(item, { endDate: stopDate }),
      },
    { name: 'delete', icon: Trash, color: colors.danger, onSelect: confirmDeletion },
  ].filter(Boolean);
}
