import { drawSchedule } from './drawSchedule.js';
import { loadRunningExperiment } from './loadRunningExperiment.js';
import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { isItemTestable, planExperimentDates } from '../domain/experiments.js';
import { getLocalDate } from '../domain/timeZones.js';
import { runUserTransaction } from '../store/userTransaction.js';

async function buildExperiment(reader, { itemId, outcome }, { today, now }) {
  if (await loadRunningExperiment(reader)) {
    const message = 'Another experiment has status "running"';
    throw new ApiError(HTTP_STATUS.conflict, 'experiment_running', message);
  }
  const item = await reader.getDocument(COLLECTIONS.calendarItems, itemId);
  if (!item || !isItemTestable(item, today)) {
    const message = 'itemId must be a supplement or habit that is active on every experiment date';
    throw new ApiError(HTTP_STATUS.badRequest, 'item_not_testable', message);
  }

  return {
    ...planExperimentDates(today),
    itemId,
    itemName: item.name,
    itemKind: item.kind,
    outcome,
    status: 'running',
    schedule: drawSchedule(),
    createdAt: now.toISOString(),
  };
}

/** A repeated request responds with the stored experiment, and draws no second schedule. */
export async function startExperiment({ firestore }, { uid, body, now }) {
  const changes = await runUserTransaction(firestore, uid, async (reader, user) => {
    const today = getLocalDate(now, user.timezone);
    const { id, ...patch } =
      (await reader.getDocument(COLLECTIONS.experiments, body.id)) ??
      (await buildExperiment(reader, body, { today, now }));
    return [{ collection: COLLECTIONS.experiments, id: body.id, patch }];
  });
  return { changes };
}
