import { rankFacts } from './rankFacts.js';
import { compareByRecency, isCurrentFact, PINNED_SLOT_COUNT } from '../domain/facts.js';

const SLOT_COUNT = 40;
const NEWEST_SLOT_COUNT = 6;

/**
 * Returns the facts to give the model for an entry's `text`, the most relevant first. Pinned and
 * newest facts have reserved slots, and relevance fills the rest.
 *
 * @param {{ facts: import('../domain/facts.js').MemoryFact[], text: string, today: string }} input
 */
export function selectFacts({ facts, text, today }) {
  const currentFacts = facts.filter(isCurrentFact).sort(compareByRecency);
  const rankedFacts = rankFacts({ facts: currentFacts, text, today });
  // Among the facts of one date, the most relevant count as the newest.
  const newestDates = currentFacts.slice(0, NEWEST_SLOT_COUNT).map((fact) => fact.lastSeen);
  const newestFacts = rankedFacts.filter((fact) => newestDates.includes(fact.lastSeen));

  const candidates = new Set([
    ...rankedFacts.filter((fact) => fact.isPinned).slice(0, PINNED_SLOT_COUNT),
    ...newestFacts.sort(compareByRecency).slice(0, NEWEST_SLOT_COUNT),
    ...rankedFacts.slice(0, SLOT_COUNT),
  ]);
  const selectedFacts = new Set([...candidates].slice(0, SLOT_COUNT));
  return rankedFacts.filter((fact) => selectedFacts.has(fact));
}
