import moment from 'moment';
import { WAVEFORM_LENGTH } from '@morrow/functions/domain/media';

/** Formats a duration as "1:35". */
export function formatDuration(durationMs) {
  return moment.utc(durationMs).format('m:ss');
}

/** Reduces one or more `levels` to WAVEFORM_LENGTH means, each with two decimals. */
export function buildWaveform(levels) {
  const bucketSize = levels.length / WAVEFORM_LENGTH;

  return Array.from({ length: WAVEFORM_LENGTH }, (_, index) => {
    const bucket = levels.slice(
      Math.floor(index * bucketSize),
      Math.ceil((index + 1) * bucketSize),
    );
    const mean = bucket.reduce((sum, level) => sum + level) / bucket.length;
    return Math.round(mean * 100) / 100;
  });
}
