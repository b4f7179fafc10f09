import { analyzeExperiment } from './analyzeExperiment.js';
import { isItemActive } from '../domain/calendarItems.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildStopChange, getResultDate } from '../domain/experiments.js';

/** Stops a running `experiment` whose item has left the calendar, or finishes one that has ended. */
export function buildConclusionChanges(experiment, { items, records, today }) {
  const item = items.find(({ id }) => id === experiment.itemId);
  if (!item || !isItemActive(item, experiment.endDate)) return [buildStopChange(experiment, today)];
  if (today < getResultDate(experiment)) return [];

  const patch = { status: 'finished', result: analyzeExperiment(experiment, records) };
  return [{ collection: COLLECTIONS.experiments, id: experiment.id, patch }];
}
