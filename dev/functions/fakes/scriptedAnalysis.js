import { addDays, WEEKDAYS } from '@morrow/functions/domain/dates';
import { MAX_FACT_LENGTH } from '@morrow/functions/domain/facts';

const SUPPLEMENT_PATTERN = /\b(magnesium|iron|zinc|creatine|omega-3|vitamin [a-z]\d*)\b/i;
const DOSE_PATTERN = /\b\d[\d,.]* ?(mg|g|iu)\b/i;
const MEDICAL_PATTERN = /\b(allergic|diagnosed|prescribed)\b/i;
const STEP_GOAL_PATTERN = /\bwant to walk ([1-9]\d?[,.]?\d{3}) steps/i;

/** A sentence that matches a pattern becomes a fact. */
const FACT_RULES = [
  { pattern: MEDICAL_PATTERN, category: 'life', keywords: ['doctor', 'health'] },
  { pattern: SUPPLEMENT_PATTERN, category: 'supplement', keywords: ['supplement', 'dose'] },
  { pattern: /\b(sleep|slept|insomnia)/i, category: 'sleep', keywords: ['tired', 'exhausted'] },
  { pattern: /\b(want to|training for)\b/i, category: 'goal', keywords: ['goal', 'plan'] },
  { pattern: /\b(anxious|calmer|happier|lonely)\b/i, category: 'mood', keywords: ['mood', 'feel'] },
  { pattern: /\bmy (job|boss|partner|sister|brother|mum|dad)\b/i, category: 'life', keywords: [] },
];

const TAG_PATTERNS = {
  alcohol: /\b(wine|beers?|alcohol|cocktails?)\b/i,
  lateCaffeine: /\b(afternoon|late|evening) (coffee|espresso)\b/i,
  lateScreenTime: /\b(scroll|phone in bed)/i,
  lateMeal: /\b(late dinner|ate late)\b/i,
  exercise: /\b(gym|ran|swam|workout)\b/i,
  outdoors: /\b(outside|park|a (long )?walk)\b/i,
  company: /\b(friends?|family)\b/i,
  stress: /\b(stress|deadline)/i,
  travel: /\b(flight|flew|trip)\b/i,
  illness: /\b(fever|a cold|sore throat)\b/i,
};

function extractFacts(sentence, knownFacts) {
  const rule = FACT_RULES.find(({ pattern }) => pattern.test(sentence));
  if (!rule || sentence.endsWith('?') || sentence.length > MAX_FACT_LENGTH) return [];

  const supplement = /\bstopped\b/i.test(sentence) && sentence.match(SUPPLEMENT_PATTERN)?.[0];
  const supersededFacts = knownFacts.filter(({ text }) => supplement && text.includes(supplement));
  const fact = {
    text: sentence.replace(/[.!]+$/, ''),
    category: rule.category,
    keywords: rule.keywords,
    isMedical: MEDICAL_PATTERN.test(sentence),
    supersedesIds: supersededFacts.map(({ id }) => id),
  };
  return [fact];
}

function extractTags(sentence, localDate) {
  const date = addDays(localDate, /\b(yesterday|last night)\b/i.test(sentence) ? -1 : 0);
  const isPresent = !/\b(no|skipped)\b/i.test(sentence);
  return Object.keys(TAG_PATTERNS)
    .filter((tag) => TAG_PATTERNS[tag].test(sentence))
    .map((tag) => ({ tag, date, isPresent }));
}

function extractItems(sentence) {
  const name = sentence.match(SUPPLEMENT_PATTERN)?.[0];
  if (!name || !/\bstart/i.test(sentence)) return [];

  const item = {
    kind: 'supplement',
    name: name[0].toUpperCase() + name.slice(1),
    dose: sentence.match(DOSE_PATTERN)?.[0],
    daysOfWeek: WEEKDAYS,
    time: /night|evening/i.test(sentence) ? '21:30' : '08:00',
  };
  return [{ item }];
}

function extractGoals(sentence) {
  const stepCount = sentence.match(STEP_GOAL_PATTERN)?.[1];
  if (!stepCount) return [];

  const goal = {
    title: `Walk ${stepCount} steps`,
    type: 'steps',
    target: Number(stepCount.replace(/\D/, '')),
    direction: 'atLeast',
    frequency: 'daily',
  };
  return [{ goal }];
}

/** Returns the EntryAnalysis that a few English patterns find in `entry.text`. */
export function buildScriptedAnalysis({ entry, knownFacts }) {
  const sentences = entry.text.split(/(?<=[.!?])\s+|\n/);
  return {
    facts: sentences.flatMap((sentence) => extractFacts(sentence, knownFacts)),
    tags: sentences.flatMap((sentence) => extractTags(sentence, entry.localDate)),
    suggestions: [...sentences.flatMap(extractItems), ...sentences.flatMap(extractGoals)],
  };
}
