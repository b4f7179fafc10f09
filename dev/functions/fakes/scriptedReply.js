const STYLE_SCRIPTS = {
  optimizer: {
    opening: "Noted. Let's look at the data.",
    question: 'What one thing could you change tomorrow?',
  },
  executive: { opening: 'Understood.', question: "What is tomorrow's one priority?" },
  friend: {
    opening: "I'm glad you told me.",
    question: 'What would make tonight a little gentler?',
  },
  transform: {
    opening: 'Showing up is the hard part, and you did.',
    question: "What's your plan for the next meal?",
  },
};

/** The first reaction whose pattern matches the entry replaces the style's opening. */
const REACTIONS = [
  [/\b(tired|exhausted|drained|foggy|badly)\b/i, 'That sounds draining.'],
  [/\b(stress|anxious|worried|deadline)/i, "That's a lot to carry."],
  [/\b(good thing|great|proud|clearer|happy)\b/i, "That's good to hear."],
  [/\b(starting|started|want to)\b/i, "Good, I'll keep track of that with you."],
];

/** Turn the start of a seeded fact, which is a note about the user, into the second person. */
const SECOND_PERSON_REWRITES = [
  [/^(Aim|Drink|Fall|Feel|Get|Live|Scroll|Sleep|Snack|Take|Work)s /, 'you $1 '],
  [/^(Allergic|Close|Training) /, "you're $1 "],
  [/^(Energy|Left) /, 'your $1 '],
  [/^Low /, 'you had low '],
  [/^Is /, "you're "],
  [/^Has /, "you've "],
  [/^Was /, 'you were '],
];

/** Any other fact is a sentence that the user wrote, and is quoted. */
function recallFact(fact) {
  const text = fact.text.replace(/(\d) (mg|g|IU|km|pm)\b/g, '$1\u00a0$2');
  const [pattern, replacement] = SECOND_PERSON_REWRITES.find(([start]) => start.test(text)) ?? [];
  if (!pattern) return `Earlier you wrote, “${text}.”`;

  const clause = text.replace(pattern, (start) =>
    start.replace(pattern, replacement).toLowerCase(),
  );
  return `I'm keeping in mind that ${clause}.`;
}

export function describeSleep({ dailyMetrics, today }) {
  const nights = dailyMetrics.filter((day) => day.sleepMinutes !== undefined);
  const lastNight = nights.pop();
  if (lastNight?.date !== today) return null;
  if (nights.length === 0)
    return `You slept **${(lastNight.sleepMinutes / 60).toFixed(1)} hours**.`;

  const meanMinutes = nights.reduce((sum, night) => sum + night.sleepMinutes, 0) / nights.length;
  const difference = Math.round(lastNight.sleepMinutes - meanMinutes);
  if (Math.abs(difference) < 10) return 'You slept about as long as usual.';
  return `You slept **${Math.abs(difference)}\u00a0minutes ${difference < 0 ? 'less' : 'more'}** than usual.`;
}

function buildMorningGreeting(context) {
  const { intention } = context.entry.checkIn;
  return [
    'Welcome to a new day.',
    describeSleep(context),
    intention ? `Your intention for today: “${intention}”` : 'What would make today a good one?',
  ];
}

function buildCoachingReply(context) {
  const { opening, question } = STYLE_SCRIPTS[context.coachStyle];
  const [, reaction = opening] =
    REACTIONS.find(([pattern]) => pattern.test(context.entry.text)) ?? [];
  const [fact] = context.facts;
  return [
    context.photo ? 'Thanks for the photo.' : reaction,
    describeSleep(context),
    fact && recallFact(fact),
    question,
  ];
}

/** Returns a reply built from the style, the most relevant fact and one figure of a ReplyContext. */
export function buildScriptedReply(context) {
  const buildSentences = context.entry.checkIn?.isMorning
    ? buildMorningGreeting
    : buildCoachingReply;
  return buildSentences(context).filter(Boolean).join(' ');
}
