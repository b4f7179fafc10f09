import { getMetricRange } from '@morrow/functions/coach/loadReplyContext';
import { buildReplyChanges } from '@morrow/functions/coach/streamCoachReply';
import { WEEKDAYS } from '@morrow/functions/domain/dates';
import { COLLECTIONS } from '@morrow/functions/domain/documents';
import { buildUserEntry, getReplyId } from '@morrow/functions/domain/entries';
import { buildSearchTerms } from '@morrow/functions/domain/searchTerms';
import { getInstant } from '@morrow/functions/domain/timeZones';
import { buildFactChanges } from '@morrow/functions/memory/factStore';
import { mergeFacts } from '@morrow/functions/memory/mergeFacts';
import { selectFacts } from '@morrow/functions/memory/selectFacts';
import { buildTagChanges } from '@morrow/functions/memory/tagChanges';
import { createUserReader } from '@morrow/functions/store/userReader';
import { runUserTransaction } from '@morrow/functions/store/userTransaction';
import { buildEveningExchange } from './buildEveningExchange.js';
import { FACTS } from './journalFacts.js';
import { STORY } from './journalStory.js';
import { mergeChanges } from './mergeChanges.js';
import { describeSleep } from '../fakes/scriptedReply.js';

const LAST_ENTRY_AGE_MS = 60_000;
/** Keeps a commit below the emulator's message limit of 4 MiB. */
const BATCH_SIZE = 500;

function listPastExchanges(days, timeZone) {
  return days.slice(0, -1).flatMap((day, index) => {
    const { date } = day;
    const story = STORY[days.length - 1 - index];
    return [
      story && {
        ...story,
        id: `story-${date}`,
        date,
        instant: getInstant(date, '20:45', timeZone),
      },
      {
        ...buildEveningExchange(day),
        id: `evening-${date}`,
        date,
        instant: getInstant(date, '22:40', timeZone),
      },
    ].filter(Boolean);
  });
}

function buildLastExchange({ days, timeZone, now }) {
  const today = days.at(-1).date;
  const dailyMetrics = days.filter(({ date }) => date >= getMetricRange(today).startDate);
  const sleep = describeSleep({ dailyMetrics, today });
  const followUp = sleep.includes('less')
    ? 'Your foggy mornings tend to follow late work calls. Were you up working?'
    : 'Foggy mornings after a decent night are worth raising at your ferritin retest. Is it booked?';
  const item = {
    kind: 'supplement',
    name: 'Omega-3',
    dose: '1,000 mg',
    daysOfWeek: WEEKDAYS,
    time: '21:30',
  };
  return {
    id: `morning-${today}`,
    date: today,
    instant: new Date(Math.max(now - LAST_ENTRY_AGE_MS, getInstant(today, '00:00', timeZone))),
    text: 'Foggy again. Starting omega-3 tonight, 1,000 mg.',
    reply: `${sleep} ${followUp}`,
    facts: [FACTS.omega3],
    suggestions: { 'omega-3': { item } },
  };
}

function buildExchangeChanges({ exchange, entry, knownFacts }) {
  const { id, ...fields } = entry;
  const { date, tags = [], suggestions } = exchange;
  const factIds = selectFacts({ facts: knownFacts, text: entry.text, today: date }).map(
    (fact) => fact.id,
  );
  const reply = {
    text: exchange.reply,
    isCrisis: false,
    context: { factIds, ...getMetricRange(date) },
  };
  const entryPatch = {
    ...fields,
    searchTerms: buildSearchTerms(entry),
    analyzedRevision: entry.createdAt,
  };

  return [
    { collection: COLLECTIONS.entries, id, patch: entryPatch },
    ...buildReplyChanges({ entry, reply, coachStyle: entry.coachStyleAtTime }),
    {
      collection: COLLECTIONS.entries,
      id: getReplyId(id),
      patch: { isAwaitingAnalysis: false, suggestions },
    },
    ...buildTagChanges(
      tags.map((tag) => ({ tag, date, isPresent: true })),
      entry,
    ),
  ];
}

function buildJournalChanges(exchanges, coachStyle) {
  const changes = [];
  let knownFacts = [];

  for (const exchange of exchanges) {
    const { id, date, instant, text, facts = [] } = exchange;
    const fields = { id, createdAt: instant.toISOString(), localDate: date, kind: 'text', text };
    const entry = buildUserEntry(fields, coachStyle);
    changes.push(...buildExchangeChanges({ exchange, entry, knownFacts }));
    knownFacts = mergeFacts(knownFacts, facts, entry);
  }
  return mergeChanges([...changes, ...buildFactChanges([], knownFacts)]);
}

/** Writes a scripted conversation. The script stands in for the model, and the rest is real. */
export async function seedJournal({ firestore }, { uid, days, timeZone, now }) {
  const exchanges = [
    ...listPastExchanges(days, timeZone),
    buildLastExchange({ days, timeZone, now }),
  ];
  const { coachStyle } = await createUserReader(firestore, uid).getDocument(COLLECTIONS.users, uid);
  const changes = buildJournalChanges(exchanges, coachStyle);
  for (let start = 0; start < changes.length; start += BATCH_SIZE) {
    await runUserTransaction(firestore, uid, () => changes.slice(start, start + BATCH_SIZE));
  }
}
