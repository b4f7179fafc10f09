import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Section } from '@/shared/components';
import { containerPresets } from '@/shared/theme';
import { GOAL_STYLES } from '../utils/goalStyles';

export function GoalTypePicker() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const { field } = useController({ name: 'type' });

  function selectType(type) {
    if (type === field.value) return;
    field.onChange(type);
    setValue('direction', type === 'weight' ? 'atMost' : 'atLeast');
  }

  return (
    <Section title={t('goals.form.type')}>
      <View role="radiogroup" aria-label={t('goals.form.type')} style={containerPresets.chipRow}>
        {Object.entries(GOAL_STYLES).map(([type, typeStyle]) => (
          <Chip
            key={type}
            role="radio"
            label={t(`goals.types.${type}`)}
            isSelected={type === field.value}
            onPress={() => selectType(type)}
            {...typeStyle}
          />
        ))}
      </View>
    </Section>
  );
}
