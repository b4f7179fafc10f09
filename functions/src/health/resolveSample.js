import { buildSample, getSourceId } from '../domain/healthSamples.js';

/** A device that was carried for part of the day has only part of these totals. */
const TOTAL_TYPES = ['steps', 'active_kcal', 'sleep_minutes'];

function canReplaceSample(storedSample, reading, { deviceId, today }) {
  const isSameDevice = storedSample.sourceId === getSourceId(deviceId, reading.date);
  if (isSameDevice) return true;

  const isOtherTimeZone = reading.date < today && reading.timeZone !== storedSample.timeZone;
  const isSmallerTotal = TOTAL_TYPES.includes(reading.type) && reading.value < storedSample.value;
  return reading.value !== null && !isOtherTimeZone && !isSmallerTotal;
}

/**
 * Returns the sample to store once `reading` has arrived, or null to store none. A device may
 * correct or delete its own sample. It cannot delete another device's sample, lower its total, or
 * move its past date to another time zone.
 */
export function resolveSample(storedSample, reading, { deviceId, today }) {
  return !storedSample || canReplaceSample(storedSample, reading, { deviceId, today })
    ? buildSample(reading, deviceId)
    : storedSample;
}
