import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, ListRow, TimeWheel } from '@/shared/components';
import { containerPresets, spacing } from '@/shared/theme';
import { formatClockTime } from '@/shared/utils/dateFormats';

export const DEFAULT_TIME = '09:00';

/** A row that expands into a wheel. `value` is null for an item without a time. */
export function TimeRow({ value, onChange }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  function toggleWheel() {
    if (!value) onChange(DEFAULT_TIME);
    setIsExpanded(!isExpanded);
  }

  function clearTime() {
    onChange(null);
    setIsExpanded(false);
  }

  return (
    <>
      <ListRow
        icon={Clock}
        title={t('calendar.form.time')}
        subtitle={value ? formatClockTime(value) : t('calendar.form.noTime')}
        aria-expanded={isExpanded}
        onPress={toggleWheel}
      />
      {isExpanded && value && (
        <View style={styles.picker}>
          <TimeWheel label={t('calendar.form.time')} value={value} onChange={onChange} />
          <View style={styles.actions}>
            <Button
              isCompact
              variant="secondary"
              label={t('calendar.form.noTime')}
              onPress={clearTime}
              style={containerPresets.fill}
            />
            <Button
              isCompact
              variant="secondary"
              label={t('common.done')}
              onPress={toggleWheel}
              style={containerPresets.fill}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md, paddingBottom: spacing.lg },
  actions: { flexDirection: 'row', gap: spacing.md },
});
