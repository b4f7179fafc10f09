import { getCalendars, getLocales } from 'expo-localization';
import { getLocalDate } from '@morrow/functions/domain/timeZones';

export function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/** Returns the `YYYY-MM-DD` date of `instant` on this device. */
export function getDeviceDate(instant = new Date()) {
  return getLocalDate(instant, getDeviceTimeZone());
}

export function getDeviceCountry() {
  return getLocales()[0].regionCode;
}

export function getDeviceWeightUnit() {
  return getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg';
}

export function uses24HourClock() {
  return getCalendars()[0].uses24hourClock ?? true;
}
