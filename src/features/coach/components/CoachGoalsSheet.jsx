import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CrisisHelpCard } from '@/features/safety/components/CrisisHelpCard';
import { Button, FormTextField, Sheet } from '@/shared/components';
import { useUpdateUser, useUser } from '@/shared/hooks/useUser';
import { detectSelfHarm } from '@morrow/functions/domain/detectSelfHarm';

const MAX_GOALS_TEXT_LENGTH = 1000;

/** Edits `User.goalsText`, which onboarding wrote and every reply is given. */
export function CoachGoalsSheet({ onClose }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { goalsText: useUser().goalsText },
  });
  const isCrisis = detectSelfHarm(useWatch({ control, name: 'goalsText' }));

  async function saveGoals({ goalsText }) {
    if (await updateUser({ goalsText: goalsText.trim() })) onClose();
  }

  return (
    <Sheet
      title={t('coach.goals.title')}
      hasUnsavedChanges={formState.isDirty}
      footer={<Button label={t('common.save')} onPress={handleSubmit(saveGoals)} />}
      onClose={onClose}
    >
      {isCrisis && <CrisisHelpCard />}
      <FormTextField
        multiline
        control={control}
        name="goalsText"
        label={t('coach.goals.label')}
        placeholder={t('coach.goals.empty')}
        lengthLimit={MAX_GOALS_TEXT_LENGTH}
      />
    </Sheet>
  );
}
