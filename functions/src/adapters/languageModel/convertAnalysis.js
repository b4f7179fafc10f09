import { z } from 'zod';
import { MAX_DOSE_LENGTH, MAX_ITEM_NAME_LENGTH } from '../../domain/calendarItems.js';
import { addDays, WEEKDAYS } from '../../domain/dates.js';
import { MAX_FACT_LENGTH } from '../../domain/facts.js';
import { MAX_GOAL_TITLE_LENGTH } from '../../domain/goals.js';
import { MAX_TAG_AGE_DAYS } from '../../memory/tagChanges.js';

const MAX_FACT_COUNT = 20;
const MAX_KEYWORD_COUNT = 8;
const MAX_SUGGESTION_COUNT = 3;

const createTextSchema = (maxLength) => z.string().trim().min(1).max(maxLength);
const keywordSchema = createTextSchema(30);
const factSchema = z.looseObject({ text: createTextSchema(MAX_FACT_LENGTH) });
const tagSchema = z.looseObject({ daysAgo: z.int().min(0).max(MAX_TAG_AGE_DAYS) });

// An accepted suggestion has to pass firestore.rules, which has the same limits.
const itemSchema = z.looseObject({
  name: createTextSchema(MAX_ITEM_NAME_LENGTH),
  dose: createTextSchema(MAX_DOSE_LENGTH).optional().catch(undefined),
  daysOfWeek: z.array(z.literal(WEEKDAYS)).min(1),
  time: z.iso.time({ precision: -1 }).optional().catch(undefined),
});
const goalSchema = z.looseObject({
  title: createTextSchema(MAX_GOAL_TITLE_LENGTH),
  target: z.number().positive().max(1_000_000),
  weeklyCount: z.int().min(1).max(WEEKDAYS.length).nullable(),
});

function selectValid(schema, values) {
  return values.map((value) => schema.safeParse(value).data).filter(Boolean);
}

function listNumbers(text) {
  return text.replace(/(?<=\d)[.,](?=\d)/g, '').match(/\d+/g) ?? [];
}

function convertFact({ keywords, ...fact }) {
  return { ...fact, keywords: selectValid(keywordSchema, keywords).slice(0, MAX_KEYWORD_COUNT) };
}

/** Morrow never proposes a dose, so one with a number that the user did not write is dropped. */
function convertItem({ dose, daysOfWeek, ...item }, entry) {
  const entryNumbers = listNumbers(entry.text);
  const isStatedDose = listNumbers(dose ?? '').every((number) => entryNumbers.includes(number));
  return {
    item: {
      ...item,
      dose: item.kind === 'supplement' && isStatedDose ? dose : undefined,
      daysOfWeek: [...new Set(daysOfWeek)],
    },
  };
}

function convertGoal({ weeklyCount, ...goal }) {
  const schedule = weeklyCount ? { frequency: 'weekly', weeklyCount } : { frequency: 'daily' };
  return { goal: { ...goal, ...schedule } };
}

/**
 * Converts a value of `analysisSchema`. A result outside its limits is dropped, and the rest kept.
 *
 * @returns {import('../../memory/analyzeEntry.js').EntryAnalysis}
 */
export function convertAnalysis({ facts, tags, calendarItems, goals }, entry) {
  return {
    facts: selectValid(factSchema, facts).slice(0, MAX_FACT_COUNT).map(convertFact),
    tags: selectValid(tagSchema, tags).map(({ daysAgo, ...tag }) => ({
      ...tag,
      date: addDays(entry.localDate, -daysAgo),
    })),
    suggestions: [
      ...selectValid(itemSchema, calendarItems).map((item) => convertItem(item, entry)),
      ...selectValid(goalSchema, goals).map(convertGoal),
    ].slice(0, MAX_SUGGESTION_COUNT),
  };
}
