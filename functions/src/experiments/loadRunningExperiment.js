import { COLLECTIONS } from '../domain/documents.js';

/** @returns {Promise<import('../domain/experiments.js').Experiment | undefined>} */
export async function loadRunningExperiment(reader) {
  const [experiment] = await reader.listDocuments({
    collection: COLLECTIONS.experiments,
    where: [['status', '==', 'running']],
  });
  return experiment;
}
