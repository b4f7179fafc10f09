import { useStore } from 'zustand';
import { Section, SegmentedControl } from '@/shared/components';

/** Sets `field` in a fake's `store`. `options` maps each label to a value. `value` overrides the selection. */
export function StateControl({ title, store, field, options, value, onChange }) {
  const storedValue = useStore(store, (state) => state[field]);

  function selectValue(newValue) {
    store.setState({ [field]: newValue });
    onChange?.(newValue);
  }

  return (
    <Section title={title}>
      <SegmentedControl
        label={title}
        options={Object.entries(options).map(([label, optionValue]) => ({
          label,
          value: optionValue,
        }))}
        value={value ?? storedValue}
        onChange={selectValue}
      />
    </Section>
  );
}
