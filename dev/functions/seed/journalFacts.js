import { getFactId } from '@morrow/functions/memory/mergeFacts';

function buildFact(category, text, keywords, options) {
  return {
    category,
    text,
    keywords: keywords.split(' '),
    isMedical: false,
    supersedesIds: [],
    ...options,
  };
}

const COFFEE_FACT = buildFact('other', 'Drinks four coffees a day', 'caffeine espresso');

/** The ExtractedFacts of the seeded conversation. */
export const FACTS = {
  walnuts: buildFact('life', 'Allergic to walnuts', 'nuts food restaurant', { isMedical: true }),
  ferritin: buildFact('supplement', 'Low ferritin in the last blood test', 'iron exhausted tired', {
    isMedical: true,
  }),
  job: buildFact('life', 'Works as a designer with a team in Seattle', 'job meetings calls'),
  slump: buildFact('mood', 'Energy tends to dip around 3 pm', 'afternoon slump tired'),
  magnesium: buildFact('supplement', 'Takes 300 mg of magnesium at night', 'dose evening'),
  omega3: buildFact('supplement', 'Is starting 1,000 mg of omega-3', 'dose fish oil'),
  vitaminD: buildFact('supplement', 'Takes 2,000 IU of vitamin D with breakfast', 'dose morning'),
  coffee: COFFEE_FACT,
  lessCoffee: buildFact(
    'other',
    'Has cut down to two coffees, both before noon',
    'caffeine espresso',
    { supersedesIds: [getFactId(COFFEE_FACT)] },
  ),
  lateCalls: buildFact('sleep', 'Sleeps badly after late work calls', 'foggy tired laptop screen'),
  scrolling: buildFact('sleep', 'Scrolls in bed when restless', 'phone screen late'),
  reading: buildFact('sleep', 'Falls asleep faster after reading on paper', 'book bedtime novel'),
  swimming: buildFact('mood', 'Feels calmer after swimming', 'pool anxious stress'),
  sister: buildFact('life', 'Close to sister Hanna, who lives in Leeds', 'family visit'),
  partner: buildFact('life', 'Lives with partner Sam', 'home relationship'),
  race: buildFact('goal', 'Training for a first 10 km run', 'race running jog'),
  knee: buildFact('other', 'Left knee aches after running downhill', 'injury pain sore'),
  strength: buildFact('goal', 'Aims to lift three times a week', 'gym weights lifting'),
  presenting: buildFact('mood', 'Gets anxious before presenting', 'nervous review talk'),
  promotion: buildFact('life', 'Was asked to lead the redesign project', 'job promotion work'),
  breakfast: buildFact('other', 'Snacks less after a breakfast with eggs', 'food weight hungry'),
};
