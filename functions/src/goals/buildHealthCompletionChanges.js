import { COLLECTIONS } from '../domain/documents.js';
import {
  buildCompletionChange,
  evaluateHealthGoal,
  unpackCompletions,
} from '../domain/goalCompletions.js';

/**
 * Resolves to the changes that make completions agree with `samplesByDate` from `startDate` to
 * `today`. Archived goals are included, so that a restored goal has no gap.
 */
export async function buildHealthCompletionChanges(reader, { samplesByDate, startDate, today }) {
  const [goals, completionDocuments] = await Promise.all([
    reader.listDocuments({ collection: COLLECTIONS.goals }),
    reader.listDocuments({ collection: COLLECTIONS.goalCompletions }),
  ]);

  return goals.flatMap((goal) => {
    const storedMetByDate = unpackCompletions(goal, completionDocuments);
    const updates = Object.entries(
      evaluateHealthGoal(goal, { samplesByDate, startDate, today }),
    ).filter(([date, met]) => met !== (storedMetByDate[date] ?? null));
    return updates.length > 0 ? [buildCompletionChange(goal.id, Object.fromEntries(updates))] : [];
  });
}
