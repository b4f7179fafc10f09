import { isItemScheduled } from '@morrow/functions/domain/calendarItems';
import { addDays, getWeekday, listDates, WEEKDAYS } from '@morrow/functions/domain/dates';
import { EXPERIMENT_DAY_COUNT } from '@morrow/functions/domain/experiments';

/**
 * One notification for all the items that are due at the same time.
 *
 * @typedef {object} Reminder
 * @property {import('@/services/push').LocalNotification['trigger']} trigger
 * @property {import('@morrow/functions/domain/calendarItems').CalendarItem[]} items
 * @property {string} date The date on which it fires next.
 */

/** Covers a whole experiment and each weekday after it. */
export const LOOKAHEAD_DAY_COUNT = EXPERIMENT_DAY_COUNT + WEEKDAYS.length;

/** What is left of iOS's 64 pending notifications when the alarm and the trial use all they can. */
const GUARANTEED_REMINDER_COUNT = 40;

function haveSameItems(occurrences) {
  const itemKeys = occurrences.map(({ items }) => items.map(({ id }) => id).join());
  return itemKeys.every((key) => key !== '' && key === itemKeys[0]);
}

/** Returns the first week of each item that starts too late for that week to end by `lastDate`. */
function listLateStartDates(items, lastDate) {
  const firstWeeks = items.flatMap(({ startDate }) => listDates(startDate, addDays(startDate, 6)));
  return [...new Set(firstWeeks)].filter((date) => date > lastDate);
}

/** Each weekday gets either one repeating trigger or dated triggers, so nothing fires twice. */
function computeRemindersAtTime({ time, items, isDue, firstDate }) {
  const lastDate = addDays(firstDate, LOOKAHEAD_DAY_COUNT);
  const getOccurrence = (date) => ({
    date,
    items: items.filter((item) => isDue(item, date)),
  });
  const occurrences = listDates(firstDate, lastDate).map(getOccurrence);
  if (haveSameItems(occurrences)) return [{ ...occurrences[0], trigger: { type: 'daily', time } }];

  const lateOccurrences = listLateStartDates(items, lastDate).map(getOccurrence);
  return WEEKDAYS.flatMap((weekday) => {
    const isOnWeekday = ({ date }) => getWeekday(date) === weekday;
    const weekdayOccurrences = occurrences.filter(isOnWeekday);
    if (haveSameItems(weekdayOccurrences)) {
      return [{ ...weekdayOccurrences[0], trigger: { type: 'weekly', weekday, time } }];
    }
    return [...weekdayOccurrences, ...lateOccurrences.filter(isOnWeekday)]
      .filter((occurrence) => occurrence.items.length > 0)
      .map((occurrence) => ({
        ...occurrence,
        trigger: { type: 'date', date: occurrence.date, time },
      }));
  });
}

function listReminders({ items, today, currentTime }, isDue) {
  const remindedItems = items.filter(
    ({ reminder, time, endDate = today }) => reminder && time && endDate >= today,
  );
  const getSortKey = ({ date, trigger }) => date + trigger.time;

  return [...new Set(remindedItems.map((item) => item.time))]
    .flatMap((time) =>
      computeRemindersAtTime({
        time,
        items: remindedItems.filter((item) => item.time === time),
        isDue,
        firstDate: time > currentTime ? today : addDays(today, 1),
      }),
    )
    .sort((first, second) => (getSortKey(first) < getSortKey(second) ? -1 : 1));
}

/**
 * Returns the reminders that are due after `currentTime` on `today`, soonest first. Skipping an
 * item that is already checked turns one daily trigger into eleven, so it is skipped only if that
 * displaces no other reminder.
 *
 * @returns {Reminder[]}
 */
export function computeReminders({ experiments, checksByDate = {}, ...options }) {
  const isScheduled = (item, date) => isItemScheduled(item, date, experiments);
  const isUnchecked = (item, date) =>
    isScheduled(item, date) && !checksByDate[date]?.[item.id]?.done;

  const uncheckedReminders = listReminders(options, isUnchecked);
  if (uncheckedReminders.length <= GUARANTEED_REMINDER_COUNT) return uncheckedReminders;

  const allReminders = listReminders(options, isScheduled);
  return uncheckedReminders.length <= allReminders.length ? uncheckedReminders : allReminders;
}
