import { useMemo } from 'react';
import { combineLoadStates, useDays } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { joinDailyMetrics } from '@morrow/functions/domain/metrics';

/** Returns the DailyMetrics of the dates in `{ startDate, endDate }` that have any data. */
export function useDailyMetrics(dateRange) {
  const logs = useDays(COLLECTIONS.dailyLogs, dateRange);
  const samples = useDays(COLLECTIONS.healthSamples, dateRange);
  const dailyMetrics = useMemo(
    () => joinDailyMetrics({ logsByDate: logs.days, samplesByDate: samples.days }),
    [logs.days, samples.days],
  );
  return { dailyMetrics, ...combineLoadStates(logs, samples) };
}
