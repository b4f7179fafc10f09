import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MonthGrid, Touchable, Typography } from '@/shared/components';
import { useToday } from '@/shared/hooks/useClock';
import { colors, containerPresets, MAX_BAR_FONT_SCALE, radius, sizes } from '@/shared/theme';
import { formatDate } from '@/shared/utils/dateFormats';
import { getMonth } from '@morrow/functions/domain/dates';
import { getCompletionSource } from '@morrow/functions/domain/goalCompletions';
import { useGoalActions } from '../hooks/useGoalActions';
import { GOAL_STYLES } from '../utils/goalStyles';

function DateDisc({ date, today, fillColor }) {
  const textColor = date > today ? colors.textSubtle : colors.textPrimary;
  return (
    <View style={[styles.disc, date === today && styles.today, { backgroundColor: fillColor }]}>
      <Typography
        preset="control"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        color={fillColor ? colors.textOnAccent : textColor}
      >
        {Number(date.slice(-2))}
      </Typography>
    </View>
  );
}

/** A month with the met dates of `goal` filled. A manual date up to today can be toggled. */
export function CompletionCalendar({ goal }) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(today));
  const { setCompletion } = useGoalActions(goal);

  function renderDate(date) {
    const isMet = goal.metDates.includes(date);
    const dateName = formatDate(date, 'weekdayDayMonth');
    const fillColor = isMet ? GOAL_STYLES[goal.type].color : undefined;
    const disc = <DateDisc date={date} today={today} fillColor={fillColor} />;

    if (goal.archived || date > today || getCompletionSource(goal, date) === 'health') {
      const label = isMet ? t('goals.detail.metDate', { date: dateName }) : dateName;
      return (
        <View accessible role="group" aria-label={label} style={styles.cell}>
          {disc}
        </View>
      );
    }
    return (
      <Touchable
        role="checkbox"
        aria-label={dateName}
        aria-checked={isMet}
        haptic={isMet ? 'selection' : 'success'}
        onPress={() => setCompletion(date, !isMet)}
        style={styles.cell}
      >
        {disc}
      </Touchable>
    );
  }

  return (
    <>
      <MonthGrid month={month} renderDate={renderDate} onChangeMonth={setMonth} />
      {goal.type === 'manual' && !goal.archived && (
        <Typography preset="caption" isCentered>
          {t('goals.detail.tickHint')}
        </Typography>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cell: { ...containerPresets.centered, height: sizes.touchTarget },
  disc: { ...containerPresets.centered, width: 34, height: 34, borderRadius: radius.full },
  today: { borderWidth: 2, borderColor: colors.textPrimary },
});
