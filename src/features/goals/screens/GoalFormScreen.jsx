import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormTextField, NavigationBar, Screen, Typography } from '@/shared/components';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';
import { useWeightUnit } from '@/shared/hooks/useWeightUnit';
import { MAX_GOAL_TITLE_LENGTH } from '@morrow/functions/domain/goals';
import { GoalFrequencyFields } from '../components/GoalFrequencyFields';
import { GoalTargetFields } from '../components/GoalTargetFields';
import { GoalTypePicker } from '../components/GoalTypePicker';
import { useCreateGoal } from '../hooks/useCreateGoal';
import { useGoalActions } from '../hooks/useGoalActions';
import { useGoalDocuments } from '../hooks/useGoals';
import { buildFormValues, parseGoalTarget, resolveGoalForm } from '../utils/goalForm';
import { getDefaultTitle } from '../utils/goalTexts';

/** Edits the goal `route.params.goalId`, or adds a goal if there is no such parameter. */
export function GoalFormScreen({ navigation, route }) {
  const { t } = useTranslation();
  const weightUnit = useWeightUnit();
  const goal = useGoalDocuments().documents.find(({ id }) => id === route.params?.goalId);
  const createGoal = useCreateGoal();
  const { editGoal } = useGoalActions(goal);

  const form = useForm({
    defaultValues: buildFormValues(goal, weightUnit),
    resolver: resolveGoalForm,
    context: { weightUnit },
  });
  const values = useWatch({ control: form.control });
  const { isDirty, isSubmitting } = form.formState;
  const allowExit = useDiscardGuard(isDirty);
  const { goalTarget } = parseGoalTarget(values, weightUnit);
  const isManual = values.type === 'manual';

  const saveGoal = form.handleSubmit(async (fields) => {
    if (!(await (goal ? editGoal(fields) : createGoal(fields)))) return;
    allowExit();
    navigation.goBack();
  });

  return (
    <Screen
      header={<NavigationBar title={t(goal ? 'goals.form.editTitle' : 'goals.form.addTitle')} />}
      footer={<Button label={t('goals.form.save')} isLoading={isSubmitting} onPress={saveGoal} />}
    >
      <FormProvider {...form}>
        <GoalTypePicker />
        {!isManual && <GoalTargetFields goalType={values.type} weightUnit={weightUnit} />}
        <FormTextField
          name="title"
          label={t('goals.form.title')}
          placeholder={
            isManual
              ? t('goals.form.titlePlaceholder')
              : goalTarget && getDefaultTitle(goalTarget, weightUnit)
          }
          lengthLimit={MAX_GOAL_TITLE_LENGTH}
          returnKeyType="done"
        />
        <GoalFrequencyFields isWeekly={values.frequency === 'weekly'} />
      </FormProvider>
      {goal && <Typography preset="caption">{t('goals.form.editNote')}</Typography>}
    </Screen>
  );
}
