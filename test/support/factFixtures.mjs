import { addDays, getMonth } from '@morrow/functions/domain/dates';
import { buildFactChange, unpackFacts } from '@morrow/functions/domain/facts';
import { mergeChanges } from '../../dev/functions/seed/mergeChanges.js';

const FIVE_YEAR_DAY_COUNT = 1825;
const ACTIVITIES = [
  'Cooked risotto',
  'Played chess',
  'Saw a film',
  'Visited a museum',
  'Went bowling',
];
const PEOPLE = ['Priya', 'Tom', 'Marta', 'Jonas', 'Aiko', 'Leo', 'Noor'];

/** Returns a MemoryFact that was first and last seen on `date`. */
export function buildFact({ text, date = '2026-06-01', ...overrides }) {
  return {
    id: text.replace(/\W/g, '-'),
    documentId: getMonth(date),
    text,
    category: 'life',
    firstSeen: date,
    lastSeen: date,
    sourceEntryIds: ['00000000-0000-4000-8000-000000000000'],
    sourceDates: [date],
    ...overrides,
  };
}

/** Returns `factCount` facts about leisure, spread over the five years up to `today`. */
export function buildBackgroundFacts(factCount, today) {
  return Array.from({ length: factCount }, (_, index) =>
    buildFact({
      id: `background-${index}`,
      text: `${ACTIVITIES[index % ACTIVITIES.length]} with ${PEOPLE[index % PEOPLE.length]}`,
      keywords: ['leisure', 'hobby', 'friend', 'social', 'evening'],
      date: addDays(today, -Math.floor((index * FIVE_YEAR_DAY_COUNT) / factCount)),
    }),
  );
}

export function buildExtractedFact(text, overrides) {
  return {
    text,
    category: 'life',
    keywords: [],
    isMedical: false,
    supersedesIds: [],
    ...overrides,
  };
}

export function writeFacts(account, facts) {
  return account.writeChanges(mergeChanges(facts.map(buildFactChange)));
}

export async function readFacts(account) {
  return unpackFacts(await account.listDocuments({ collection: 'memoryFacts' }));
}
