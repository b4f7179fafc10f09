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

export function describeSleep({ dailyMetrics, today }) {
  const nights = dailyMetrics.filter((day) => day.sleepMinutes !== undefined);
  const lastNight = nights.pop();
  if (lastNight?.date !== today) return null;
  if (nights.length === 0)
    return `You slept **${(lastNight.sleepMinutes / 60).toFixed(1)} hours**.`;

  const meanMinutes = nights.reduce((sum, night) => sum + night.sleepMinutes, 0) / nights.length;
  const difference = Math.round(lastNight.sleepMinutes - meanMinutes);
  if (Math.abs(difference) < 10) return 'You slept about as long as usual.';
  return `You slept **${Math.abs(difference)} minutes ${difference < 0 ? 'less' : 'more'}** than usual.`;
}

function buildMorningGreeting(context) {
  const { intention } = context.entry.checkIn;
  return [
    'Good morning.',
    describeSleep(context),
    intention ? `Your intention for today: “${intention}”` : 'What would make today a good one?',
  ];
}

function buildCoachingReply(context) {
  const { opening, question } = STYLE_SCRIPTS[context.coachStyle];
  const [fact] = context.facts;
  return [
    context.photo ? 'Thanks for the photo.' : opening,
    describeSleep(context),
    fact && `I remember: “${fact.text}”.`,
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
