import { useController } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField for the field `name` of a form, which refuses a value over `lengthLimit`. */
export function FormTextField({ control, name, lengthLimit, validate, ...textFieldProps }) {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name, rules: { maxLength: lengthLimit, validate } });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      lengthLimit={lengthLimit}
      onChangeText={onChange}
      {...textFieldProps}
    />
  );
}
