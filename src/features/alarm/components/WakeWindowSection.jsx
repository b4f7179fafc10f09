import { useTranslation } from 'react-i18next';
import { Section, SegmentedControl, Typography } from '@/shared/components';
import { formatMinutes } from '@/shared/utils/numberFormats';
import { WAKE_WINDOWS_MIN } from '@morrow/functions/domain/alarms';

/** Says why `effectiveWindowMin` is shorter than the chosen `value`, if it is. */
export function WakeWindowSection({ value, effectiveWindowMin, onChange }) {
  const { t } = useTranslation();
  const title = t('alarm.window.title');
  const options = WAKE_WINDOWS_MIN.map((windowMin) => ({
    value: windowMin,
    label: windowMin > 0 ? formatMinutes(windowMin) : t('alarm.off'),
  }));

  return (
    <Section title={title}>
      <SegmentedControl label={title} options={options} value={value} onChange={onChange} />
      {effectiveWindowMin < value && (
        <Typography preset="caption">
          {effectiveWindowMin > 0
            ? t('alarm.window.shortened', { duration: formatMinutes(effectiveWindowMin) })
            : t('alarm.window.needsWatch')}
        </Typography>
      )}
    </Section>
  );
}
