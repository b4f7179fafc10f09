import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, containerPresets, radius } from '@/shared/theme';
import { uses24HourClock } from '@/shared/utils/device';
import { Typography } from './Typography';
import { WHEEL_ITEM_HEIGHT, WheelColumn } from './WheelColumn';

const HOURS_PER_PERIOD = 12;

function padNumber(number) {
  return String(number).padStart(2, '0');
}

function createLabels(length, formatIndex) {
  return Array.from({ length }, (_, index) => formatIndex(index));
}

const DAY_HOURS = createLabels(24, padNumber);
const PERIOD_HOURS = createLabels(HOURS_PER_PERIOD, (hour) => padNumber(hour || HOURS_PER_PERIOD));
const MINUTES = createLabels(60, padNumber);
const PERIODS = createLabels(2, (period) =>
  moment.localeData().meridiem(period * HOURS_PER_PERIOD),
);

/** Picks an `HH:mm` time in the device's clock format. `label` names it for screen readers. */
export function TimeWheel({ value, label, onChange }) {
  const { t } = useTranslation();
  const [hour, minute] = value.split(':').map(Number);
  const hourLabels = uses24HourClock() ? DAY_HOURS : PERIOD_HOURS;
  const hourIndex = hour % hourLabels.length;

  function changeTime(newHour, newMinute) {
    onChange(`${padNumber(newHour)}:${padNumber(newMinute)}`);
  }

  return (
    <View style={styles.wheel}>
      <View style={styles.selection} />
      <View style={styles.columns}>
        <WheelColumn
          label={t('alarm.wheel.hour', { label })}
          labels={hourLabels}
          isCyclic
          index={hourIndex}
          onChange={(index) => changeTime(hour - hourIndex + index, minute)}
        />
        <Typography aria-hidden preset="wheel" allowFontScaling={false}>
          :
        </Typography>
        <WheelColumn
          label={t('alarm.wheel.minute', { label })}
          labels={MINUTES}
          isCyclic
          index={minute}
          onChange={(index) => changeTime(hour, index)}
        />
        {hourLabels === PERIOD_HOURS && (
          <WheelColumn
            label={t('alarm.wheel.period', { label })}
            preset="heading"
            labels={PERIODS}
            index={Math.floor(hour / HOURS_PER_PERIOD)}
            onChange={(index) => changeTime(index * HOURS_PER_PERIOD + hourIndex, minute)}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheel: containerPresets.centered,
  columns: { flexDirection: 'row', alignItems: 'center' },
  selection: {
    position: 'absolute',
    width: '100%',
    height: WHEEL_ITEM_HEIGHT,
    borderRadius: radius.control,
    backgroundColor: applyOpacity(colors.textPrimary, 0.05),
  },
});
