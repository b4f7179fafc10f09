import { useTranslation } from 'react-i18next';
import { Section } from '@/shared/components';
import { FormSegmentedControl } from './FormSegmentedControl';

const WEEKLY_COUNTS = [1, 2, 3, 4, 5, 6, 7];

export function GoalFrequencyFields({ isWeekly }) {
  const { t } = useTranslation();

  return (
    <Section title={t('goals.form.frequency')}>
      <FormSegmentedControl
        name="frequency"
        label={t('goals.form.frequency')}
        values={['daily', 'weekly']}
        formatValue={(frequency) => t(`goals.frequencies.${frequency}`)}
      />
      {isWeekly && (
        <FormSegmentedControl
          name="weeklyCount"
          label={t('goals.frequencies.weekly')}
          values={WEEKLY_COUNTS}
          formatValue={String}
        />
      )}
    </Section>
  );
}
