import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton, requestConfirmation, Sheet, Typography } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { CheckInFields } from './CheckInFields';
import { useCheckInForm } from '../hooks/useCheckInForm';
import { useDeleteCheckIn } from '../hooks/useDeleteCheckIn';
import { useSaveCheckIn } from '../hooks/useSaveCheckIn';

/** Adds a check-in for `date`, or corrects `entry` if one is given. */
export function CheckInSheet({ date, entry, onClose }) {
  const { t } = useTranslation();
  const { postCheckIn, editCheckIn } = useSaveCheckIn();
  const deleteCheckIn = useDeleteCheckIn();
  const form = useCheckInForm(entry?.checkIn);
  const isMorning = entry?.checkIn.isMorning;

  async function saveCheckIn(values) {
    if (await (entry ? editCheckIn(entry, values) : postCheckIn(date, values))) onClose();
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('checkin.delete.title'),
      message: t('checkin.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteCheckIn(entry, { includesReply: true }))) onClose();
  }

  return (
    <Sheet
      title={t(isMorning ? 'checkin.morningTitle' : 'checkin.title')}
      hasUnsavedChanges={form.isDirty}
      onClose={onClose}
      footer={
        <View style={containerPresets.row}>
          {entry && (
            <IconButton icon={Trash} label={t('checkin.delete.action')} onPress={confirmDeletion} />
          )}
          <Button
            label={t('checkin.save')}
            haptic="success"
            isDisabled={form.isEmpty || form.isSubmitting}
            onPress={form.createSubmitHandler(saveCheckIn)}
            style={containerPresets.fill}
          />
        </View>
      }
    >
      <Typography preset="label">{formatDate(date, 'weekdayDayMonth')}</Typography>
      <CheckInFields control={form.control} isMorning={isMorning} />
    </Sheet>
  );
}
