import { t } from 'i18next';
import moment from 'moment';
import { formatDate, formatInstantTime } from '@/shared/utils/dateFormats';
import { getDeviceDate } from '@/shared/utils/device';
import { countDaysBetween } from '@morrow/functions/domain/dates';

function describeDistance({ date, ringTime }, now) {
  const duration = moment.duration(ringTime - now);
  if (duration.asHours() < 1) {
    return t('alarm.nextRing.inMinutes', { count: Math.ceil(duration.asMinutes()) });
  }
  if (duration.asDays() < 1) {
    return t('alarm.nextRing.inHours', { count: Math.round(duration.asHours()) });
  }
  const isWithinWeek = countDaysBetween(getDeviceDate(now), date) < 7;
  return t('alarm.nextRing.onDate', {
    date: formatDate(date, isWithinWeek ? 'weekday' : 'weekdayDayMonth'),
  });
}

/** Returns, for example, "Rings between 06:45 and 07:00, in about 8 h". */
export function describeNextRing(occurrence, { windowMin, now }) {
  const windowStart = moment(occurrence.ringTime).subtract(windowMin, 'minutes').toDate();
  return t(windowMin > 0 ? 'alarm.nextRing.window' : 'alarm.nextRing.exact', {
    startTime: formatInstantTime(windowStart),
    time: formatInstantTime(occurrence.ringTime),
    distance: describeDistance(occurrence, now),
  });
}
