import { COLLECTIONS } from '../domain/documents.js';
import { getSummarySampleRange, summarizeGoal } from '../domain/summarizeGoal.js';

/** @returns {Promise<import('../domain/summarizeGoal.js').GoalSummary[]>} The active goals. */
export async function loadGoalSummaries(reader, today) {
  const [goals, completionDocuments, samplesByDate] = await Promise.all([
    reader.listDocuments({ collection: COLLECTIONS.goals, where: [['archived', '==', false]] }),
    reader.listDocuments({ collection: COLLECTIONS.goalCompletions }),
    reader.getDays(COLLECTIONS.healthSamples, getSummarySampleRange(today)),
  ]);
  return goals.map((goal) => summarizeGoal(goal, { completionDocuments, samplesByDate, today }));
}
