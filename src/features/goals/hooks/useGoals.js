import { useMemo } from 'react';
import { useSyncResult } from '@/features/health/hooks/useHealthSync';
import { useToday } from '@/shared/hooks/useClock';
import { combineLoadStates, useDays, useDocuments } from '@/storage/useDocuments';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { getSummarySampleRange, summarizeGoal } from '@morrow/functions/domain/summarizeGoal';
import { isHealthDataMissing } from '../utils/isHealthDataMissing';

export function useGoalDocuments() {
  return useDocuments({ collection: COLLECTIONS.goals, orderBy: ['createdAt', 'asc'] });
}

/** Returns the reads behind `useGoals`. */
export function useGoalQueries() {
  const today = useToday();
  return {
    today,
    goalQuery: useGoalDocuments(),
    completionQuery: useDocuments({ collection: COLLECTIONS.goalCompletions }),
    sampleQuery: useDays(COLLECTIONS.healthSamples, getSummarySampleRange(today)),
  };
}

/**
 * Returns the active goals, the oldest first, or only the goal `goalId`. Each is a GoalSummary with
 * `needsHealthData`.
 */
export function useGoals(goalId) {
  const { today, goalQuery, completionQuery, sampleQuery } = useGoalQueries();
  const outcomes = useSyncResult()?.outcomes;
  const completionDocuments = completionQuery.documents;
  const samplesByDate = sampleQuery.days;
  // A month that begins offline has no cached samples, so the goals never wait for them.
  const hasAllSamples = sampleQuery.status === 'ready';

  const goals = useMemo(() => {
    const context = { completionDocuments, samplesByDate, hasAllSamples, outcomes, today };
    return goalQuery.documents
      .filter((goal) => (goalId ? goal.id === goalId : !goal.archived))
      .map((goal) => ({
        ...summarizeGoal(goal, context),
        needsHealthData: isHealthDataMissing(goal.type, context),
      }));
  }, [
    goalQuery.documents,
    goalId,
    completionDocuments,
    samplesByDate,
    hasAllSamples,
    outcomes,
    today,
  ]);
  return { goals, ...combineLoadStates(goalQuery, completionQuery) };
}
