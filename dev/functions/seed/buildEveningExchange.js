import { FACTS } from './journalFacts.js';
import { drawUniform } from './simulateDay.js';

/** What the simulated person writes about each behaviour, the most notable first. */
const REMARKS = [
  {
    behavior: 'hadLateScreenTime',
    tag: 'lateScreenTime',
    variants: [
      [
        'Another late call with Seattle, and I never sleep well after those.',
        'Those calls take more than their hour. Could tomorrow start a little later?',
        FACTS.lateCalls,
      ],
      [
        "Can't switch off, so I'm scrolling in bed again.",
        "A busy head looks for somewhere to go. What's still on your mind?",
        FACTS.scrolling,
      ],
      [
        'Three episodes in and the laptop is still open.',
        'It must be a good one. Is there a natural place to stop tonight?',
      ],
      [
        'Still answering emails at this hour.',
        "You've given today plenty. Would anything break if the rest waited?",
      ],
    ],
  },
  {
    behavior: 'hadAlcohol',
    tag: 'alcohol',
    variants: [
      [
        'Two glasses of wine with dinner.',
        'I hope it was a good dinner. Go easy on yourself if the morning is slow.',
      ],
      [
        'Stayed for a couple of beers on the way home.',
        'It sounds like you needed to unwind. Some water before bed might be kind.',
      ],
      ['Sam made negronis.', 'A small celebration, or just because?'],
    ],
  },
  {
    behavior: 'didExercise',
    tag: 'exercise',
    variants: [
      [
        'Weights, then twenty lengths. I always come out of the pool calmer.',
        "The pool keeps coming through for you. I'm glad you made room for it.",
        FACTS.swimming,
      ],
      [
        "Didn't fancy the gym but went anyway. Three a week is the aim.",
        "Going when you don't feel like it is the hard one, and you did it.",
        FACTS.strength,
      ],
      [
        'Added 2.5 kg to my squat.',
        "That's a win, and you nearly slipped it past me. How did it feel?",
      ],
      ['Half an hour of kettlebells in the kitchen.', 'No gym, no fuss, and it still counts.'],
    ],
  },
  {
    behavior: 'hadDaylight',
    tag: 'outdoors',
    variants: [
      ['Walked along the canal first thing.', 'That sounds like a gentle way into the day.'],
      ['Had my morning coffee outside.', 'Ten minutes that were just yours. Those add up.'],
      [
        'Took the long way through the park this morning.',
        'I like that you chose the long way. What did you notice?',
      ],
      [
        'Got some daylight before breakfast.',
        "You keep showing up for that, and it's becoming yours.",
      ],
    ],
  },
];

const ENERGY_REMARKS = {
  low: [
    'Foggy from the moment I woke up.',
    'Running on fumes today.',
    'Everything took twice the effort.',
    'Heavy, slow sort of day.',
  ],
  middle: [
    'An ordinary day.',
    'Not bad, not brilliant.',
    'Slow start, better afternoon.',
    'Steady enough today.',
  ],
  high: [
    'Clear head all day.',
    'Felt like myself today.',
    'Loads of energy for once.',
    'Got through my whole list.',
  ],
};

const QUIET_DAY_REPLY = 'Not every day needs a story. What is one thing you would keep from it?';

function pickVariant(variants, date, name) {
  return variants[Math.floor(drawUniform(date, `remark-${name}`) * variants.length)];
}

function getEnergyLevel({ energy }) {
  if (energy === 3) return 'middle';
  return energy < 3 ? 'low' : 'high';
}

function describeFigure({ energy, sleepMinutes, steps }) {
  const sleep = `**${Math.floor(sleepMinutes / 60)}\u00a0h\u00a0${sleepMinutes % 60}\u00a0min**`;
  if (sleepMinutes < 390) return `You did all that on ${sleep} of sleep.`;
  if (energy > 3 && sleepMinutes > 440) return `You had ${sleep} of sleep behind you today.`;
  return steps > 10_000 ? `That was **${steps.toLocaleString('en')} steps**, too.` : '';
}

/** Returns an evening exchange that mentions every behaviour of a simulated `day`. */
export function buildEveningExchange(day) {
  const remarks = REMARKS.filter(({ behavior }) => day[behavior]).map(({ tag, variants }) => {
    const [text, reply, fact] = pickVariant(variants, day.date, tag);
    return { tag, text, reply, fact };
  });
  const opening = pickVariant(ENERGY_REMARKS[getEnergyLevel(day)], day.date, 'energy');

  return {
    text: [opening, ...remarks.map(({ text }) => text).reverse()].join(' '),
    reply: `${describeFigure(day)} ${remarks[0]?.reply ?? QUIET_DAY_REPLY}`.trim(),
    facts: remarks.flatMap(({ fact }) => fact ?? []),
    tags: remarks.map(({ tag }) => tag),
  };
}
