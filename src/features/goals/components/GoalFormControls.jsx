import { useController } from 'react-hook-form';
import { SegmentedControl, TextField } from '@/shared/components';

/** A TextField for the field `name` of the enclosing form. */
export function FormTextField({ name, ...textFieldProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...textFieldProps}
    />
  );
}

/** A SegmentedControl that sets the field `name` of the enclosing form to one of `values`. */
export function FormSegmentedControl({ name, label, values, formatValue }) {
  const { field } = useController({ name });
  return (
    <SegmentedControl
      label={label}
      options={values.map((value) => ({ value, label: formatValue(value) }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
