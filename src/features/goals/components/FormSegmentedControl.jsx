import { useController } from 'react-hook-form';
import { SegmentedControl } from '@/shared/components';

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
