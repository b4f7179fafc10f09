import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, NavigationBar, Screen, Typography } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { DescriptionFields } from '../components/DescriptionFields';
import { ReminderFields } from '../components/ReminderFields';
import { ScheduleFields } from '../components/ScheduleFields';
import { useCreateItem } from '../hooks/useCreateItem';
import { useItemActions } from '../hooks/useItemActions';
import { convertFormValuesToItem, convertItemToFormValues } from '../utils/itemFormValues';

/** Edits `route.params.item`, or adds an item that starts on `route.params.startDate`. */
export function ItemFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { item, startDate } = route.params;
  const createItem = useCreateItem();
  const { updateItem } = useItemActions();
  const { control, formState, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: convertItemToFormValues(item ?? { startDate }),
  });
  const allowExit = useDiscardGuard(formState.isDirty);

  async function saveItem(values) {
    const fields = convertFormValuesToItem(values);
    if (!(await (item ? updateItem(item, fields) : createItem(fields)))) return;
    allowExit();
    navigation.goBack();
  }

  return (
    <Screen
      header={
        <NavigationBar title={t(item ? 'calendar.form.editTitle' : 'calendar.form.addTitle')} />
      }
      footer={
        <Button
          label={t('common.save')}
          isDisabled={formState.isSubmitting}
          onPress={handleSubmit(saveItem)}
        />
      }
    >
      <DescriptionFields control={control} />
      <ScheduleFields control={control} />
      <ReminderFields control={control} />
      {item && (
        <Typography preset="caption" isCentered>
          {t('calendar.form.historyHint')}
        </Typography>
      )}
    </Screen>
  );
}
