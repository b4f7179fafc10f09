import { COLLECTIONS } from '../domain/documents.js';

export async function loadDailyLog(reader, date) {
  const days = await reader.getDays(COLLECTIONS.dailyLogs, { startDate: date, endDate: date });
  return days[date];
}
