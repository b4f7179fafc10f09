import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FormTextField, Section } from '@/shared/components';
import { containerPresets, spacing } from '@/shared/theme';
import { FormSegmentedControl } from './FormSegmentedControl';

export function GoalTargetFields({ goalType, weightUnit }) {
  const { t } = useTranslation();
  const fieldNames = goalType === 'sleep' ? ['hours', 'minutes'] : [goalType];
  const isWeight = goalType === 'weight';

  return (
    <Section title={t('goals.form.direction')}>
      <FormSegmentedControl
        name="direction"
        label={t('goals.form.direction')}
        values={['atLeast', 'atMost']}
        formatValue={(direction) => t(`goals.directions.${direction}`)}
      />
      <View style={styles.fields}>
        {fieldNames.map((name) => (
          <View key={name} style={containerPresets.fill}>
            <FormTextField
              name={name}
              label={t(`goals.form.amounts.${name}`)}
              suffix={t(`goals.form.units.${isWeight ? weightUnit : name}`)}
              inputMode={isWeight ? 'decimal' : 'numeric'}
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
});
