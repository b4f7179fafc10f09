import { findNamedDates } from './findNamedDates.js';
import { scoreTexts } from './scoreTexts.js';
import { countDaysBetween } from '../domain/dates.js';
import { getSearchableText } from '../domain/facts.js';
import { normalizeText } from '../domain/searchTerms.js';

/** Each signal is between 0 and 1. docs/coach.md has the measured recall. */
const WEIGHTS = { match: 1, namedDate: 0.4, sameDay: 0.4, related: 0.3, recency: 0.1 };
const RECENCY_HALF_LIFE_DAYS = 90;
const BEST_MATCH_COUNT = 3;

function sortByScore(indexes, scores) {
  return indexes.toSorted((first, second) => scores[second] - scores[first]);
}

function isSeenInRange({ firstSeen, lastSeen }, { startDate, endDate }) {
  return [firstSeen, lastSeen].some((date) => date >= startDate && date <= endDate);
}

/** Returns, for each `lastSeen`, the score that all its facts share. */
function scoreDates({ facts, matchScores, today }) {
  const bestMatchByDate = new Map();
  facts.forEach(({ lastSeen }, index) => {
    bestMatchByDate.set(lastSeen, Math.max(bestMatchByDate.get(lastSeen) ?? 0, matchScores[index]));
  });

  const scoreByDate = new Map();
  for (const [date, bestMatch] of bestMatchByDate) {
    const recency = 0.5 ** (Math.max(0, countDaysBetween(date, today)) / RECENCY_HALF_LIFE_DAYS);
    scoreByDate.set(date, WEIGHTS.sameDay * bestMatch + WEIGHTS.recency * recency);
  }
  return scoreByDate;
}

/** Returns `facts` in descending order of relevance to `text`. Ties keep their order. */
export function rankFacts({ facts, text, today }) {
  const texts = facts.map((fact) => normalizeText(getSearchableText(fact)));
  const namedRanges = findNamedDates(text, today);

  const matchScores = scoreTexts(texts, text);
  const directScores = facts.map(
    (fact, index) =>
      WEIGHTS.match * matchScores[index] +
      WEIGHTS.namedDate * namedRanges.some((range) => isSeenInRange(fact, range)),
  );

  const indexes = [...facts.keys()];
  const matchingIndexes = indexes.filter((index) => matchScores[index] > 0);
  const bestMatchTexts = sortByScore(matchingIndexes, directScores)
    .slice(0, BEST_MATCH_COUNT)
    .map((index) => texts[index]);
  const relatedScores = scoreTexts(texts, bestMatchTexts.join(' '));
  const scoreByDate = scoreDates({ facts, matchScores, today });

  const scores = facts.map(
    (fact, index) =>
      directScores[index] + WEIGHTS.related * relatedScores[index] + scoreByDate.get(fact.lastSeen),
  );
  return sortByScore(indexes, scores).map((index) => facts[index]);
}
