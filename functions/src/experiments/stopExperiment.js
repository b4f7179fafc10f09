import { ApiError, HTTP_STATUS } from '../domain/ApiError.js';
import { COLLECTIONS } from '../domain/documents.js';
import { buildStopChange } from '../domain/experiments.js';
import { runUserTransaction } from '../store/userTransaction.js';

/** Stops a running experiment from `body.date`. One that has already ended keeps its outcome. */
export async function stopExperiment({ firestore }, { uid, body: { id, date } }) {
  const changes = await runUserTransaction(firestore, uid, async (reader) => {
    const experiment = await reader.getDocument(COLLECTIONS.experiments, id);
    if (!experiment)
      throw new ApiError(HTTP_STATUS.notFound, 'not_found', 'id matches no experiment');
    if (experiment.status === 'running') return [buildStopChange(experiment, date)];

    // The response has to overwrite the stop that the app predicted.
    const { id: _id, ...patch } = experiment;
    return [{ collection: COLLECTIONS.experiments, id, patch }];
  });
  return { changes };
}
