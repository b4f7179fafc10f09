import { useForm, useWatch } from 'react-hook-form';
import { hasLogValues } from '@morrow/functions/domain/checkIns';

function convertFormValues({ mood, energy, intention, note }) {
  return {
    mood: mood ?? undefined,
    energy: energy ?? undefined,
    intention: intention.trim() || undefined,
    note: note.trim() || undefined,
  };
}

/** Holds the fields of a check-in. `createSubmitHandler` passes on only those that have a value. */
export function useCheckInForm({ mood = null, energy = null, intention = '', note = '' } = {}) {
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { mood, energy, intention, note },
  });

  return {
    control,
    isEmpty: !hasLogValues(convertFormValues(useWatch({ control }))),
    isDirty: formState.isDirty,
    isSubmitting: formState.isSubmitting,
    createSubmitHandler: (onSubmit) =>
      handleSubmit((formValues) => onSubmit(convertFormValues(formValues))),
  };
}
