import { COLLECTIONS } from '../domain/documents.js';
import { getSummarySampleRange, summarizeGoal } from '../domain/summarizeGoal.js';

export async function loadActiveGoals(reader) {
  const goals = await reader.listDocuments({
    collection: COLLECTIONS.goals,
    where: [['archived', '==', false]],
  });
  const goalIds = goals.map(({ id }) => id);
  const completionDocuments = await reader.getDocuments(COLLECTIONS.goalCompletions, goalIds);
  return { goals, completionDocuments };
}

/** @returns {Promise<import('../domain/summarizeGoal.js').GoalSummary[]>} The active goals. */
export async function loadGoalSummaries(reader, today) {
  const [{ goals, completionDocuments }, samplesByDate] = await Promise.all([
    loadActiveGoals(reader),
    reader.getDays(COLLECTIONS.healthSamples, getSummarySampleRange(today)),
  ]);
  return goals.map((goal) => summarizeGoal(goal, { completionDocuments, samplesByDate, today }));
}
