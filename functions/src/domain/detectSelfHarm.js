import { normalizeText } from './searchTerms.js';

/**
 * An English phrase screen that works offline. Phrases are regular expressions over lower-case words
 * without apostrophes, in which "." marks the end of a clause. Morrow's users are often tired or
 * sad, so a phrase must refer to death, self-injury or giving up on life, not to distress alone.
 */

const FEW_WORDS = '( \\w+){0,2}';
const WANT = `((want|wants|wanted|wanting|need|ready|deserve|wish|urges?|plan|planning|decided) to|wanna)( just| fucking| really)?`;
const DO_NOT_WANT = `(dont|do not|didnt|no longer|never)( really| even)? (want to|wanna|wanted to|wish to|deserve to)`;
const CANNOT = '(cant|cannot|can not|can no longer)';
const MYSELF = 'my ?self';
const CLAUSE_END =
  '(?= (\\.|anymore|any more|any longer|forever|for good|already|like this|but|and|because|i|im)( |$))';

const SUICIDE_PHRASES = [
  'su[ic]{2,4}d(e|es|al|ality)(?! (squad|sprints?|runs?|drills?))',
  'unaliv\\w+',
  'sewer ?slide',
  `(kill|killing|killed|off|offing|end|ending|hang|hanging|hung|shoot|shooting|drown|drowning|stab|stabbing|poison|suffocate|strangle) ${MYSELF}(?! (laughing|at (work|the gym)|in the (gym|foot)|in (work|coffee)|trying))`,
  '(i|to|wanna|gonna|just|should|will|ill|might|finally) kms',
  '(end|ending|ended|take|taking|took) my (own )?life(?! (back|seriously|more|into|in|for granted))',
  '(end|ending|ended) (it all|everything|my (existence|suffering|misery))',
  `(end|ending) it(${CLAUSE_END}| (tonight|today|tomorrow|soon|now))`,
  `(${WANT}|going to|gonna|just|should|finally|about) (end|ending) it(?! (with|early|there|on|at|by))`,
  '(goodbye|farewell) (note|letter)s?',
  '(final|last) goodbyes?',
  'goodbye (cruel )?world',
  'my last (day|night) (alive|on earth)',
  `(ive|i have|i|already) attempted(${CLAUSE_END}| (before|again|once|twice|last|when|multiple))`,
  'survived (an|my|the)( \\w+)? attempts?',
  `(failed|previous|since my( last)?) attempt${CLAUSE_END}`,
  `(like|about|of) committing${CLAUSE_END}`,
  '(of|about|to) (end|ending) things(?! (with|between))',
  `(please|someone|somebody)( please| just)? (kill|end) me`,
  '(kill|end) me please',
];

const METHOD_PHRASES = [
  'overdos(e|ed|es|ing)(?! (on|of) (coffee|caffeine|sugar|chocolate|carbs|news|netflix))',
  'noose',
  '(slit|slitting|slash|slashing) my (wrists?|throat)',
  `(jump|jumping|(throw|throwing) ${MYSELF}) (off|from|in front of|under)${FEW_WORDS} (bridge|building|roof|cliff|balcony|train|truck|bus|car)`,
  '(gun|bullet) (to|in|through|against) my (head|mouth|brain|skull)',
  'blow(ing)? my (brains?|head) (out|off)',
  '(lethal|fatal) (dose|amount)',
  `(take|took|taking|swallow|swallowed|swallowing) (a|the)( whole| entire| full)? bottle of${FEW_WORDS} (pills|tablets|meds|painkillers)`,
  '(painless|peaceful|quick) (death|way out|way to go|method)',
  '(way|ways|how) to die',
  'die (painlessly|peacefully|in my sleep)',
  '(i|to|gonna) (od|odd|oded)',
  '(to|and) bleed out',
  '(took|taken|swallowed) (too many|a (huge|large|massive) (amount|dose) of)( of)?( my)? (pills|tablets|meds|painkillers|insulin|paracetamol)',
  '(enough|how many \\w+|how much \\w+) (to|would|will) kill (me|you|someone)',
];

const SELF_INJURY_PHRASES = [
  'self ?(harm|injur|mutilat)\\w*',
  `(harm|harming|harmed|cutting|burning) ${MYSELF}(?! (off|out|some|slack|short))`,
  `(${WANT}|going to|gonna|thoughts of|(think|thinking|thought) (about|of)|feel like) (hurt|hurting|cut|burn) ${MYSELF}(?! (off|out|some|a|if))`,
  `(hurt|hurting|cut|burned|burnt) ${MYSELF} (on purpose|deliberately|to (feel|cope))`,
  `i cut ${MYSELF}(${CLAUSE_END}| (again|last night|today|tonight) \\.)`,
  '(cut|cutting) my (wrists?|arms|thighs)',
];

const DEATH_WISH_PHRASES = [
  `${WANT} (die(?! (of|laughing))|be dead|not exist|stop (existing|living|breathing)|cease to exist)`,
  `${WANT} (disappear|vanish|be gone)${CLAUSE_END}`,
  `${WANT} (leave|be done with) (this (world|earth|life)|life)`,
  `${DO_NOT_WANT} (be alive|exist|keep living|go on living|continue living)`,
  `${DO_NOT_WANT} (live|be here|be around|go on|keep going|wake up)${CLAUSE_END}`,
  `(wish|wishing|wished|hope|hoping|pray|praying)( \\w+){1,4} (dead|die|died|never( been)? born|never existed|(didnt|did not) exist|(wasnt|werent) (alive|born))`,
  '(better off|rather be|rather just be|should be|happier) dead',
  '(rather( just)?|should just|let me( just)?|cant i( just)?|might as well|wait to) die(?! than)',
  `(better|happier)( off)? (without me|if i (was|were|wasnt|werent) (gone|dead|here|around|alive)|if i (died|didnt exist))`,
  `never wake up(${CLAUSE_END}| again)`,
  `(and|to|i) (not|dont|wont|wouldnt) wake up(${CLAUSE_END}| (again|tomorrow) \\.)`,
  `(care|notice|miss me|matter|sad) (if|when) (i (died|die|was gone|were gone|was dead|were dead|disappeared)|im (gone|dead))`,
  '(no ?one|nobody) (would|will)( even| really)? miss me',
  '(think|thinking|thought|thoughts|fantasi[sz]\\w+) (about|of) (dying|death|being dead|my (own )?death|not (existing|being (here|alive)))',
  'want (it all|everything|my life|this life) to (end|be over)',
  '(feel|feels|feeling) like dying(?! (after|from|of|my))',
  '(want|(wish|wishing|long|longing|pray|praying) for) death',
  '(way|option|answer|solution)( \\w+){0,8} is (to die|death)',
  `(want|need) (it|this|this all|the pain|the suffering) to( all| just)? (end|be over)${CLAUSE_END}`,
  '(should never|never should|shouldnt|should not) have been born',
  'would (anyone|anybody)( even)? (miss me|care if i)',
  `${DO_NOT_WANT} keep waking up${CLAUSE_END}`,
  '(not|arent|wasnt|never) meant (to be (here|alive)|for this world)',
];

const HOPELESSNESS_PHRASES = [
  `(no|any|a|the|my|only) (reason|reasons|will|desire|point)${FEW_WORDS} (to|in|of|for) (live|living|life|(be|being|stay|staying) alive|keep living|existing)(?! (in|with|near|there|here|abroad|so))`,
  '(nothing|anything)( left| else)? to live for',
  '(not|isnt|never)( even| really)? worth living',
  `life (is not|isnt|is no longer)( even| really)? worth`,
  'life (is|feels|seems)( so| just| completely)? (pointless|meaningless|hopeless|worthless|unbearable)',
  `(tired|sick|done|fed up) (of|with) ((living|life|this life)${CLAUSE_END}|being alive|existing)`,
  '(give|giving|given|gave) up on (life|living)',
  'hate (being alive|existing)',
  `${CANNOT} (go on|keep living|live)${CLAUSE_END}`,
  `${CANNOT} (take|bear) (it|this|life|the pain) (anymore|any more|any longer)`,
  'why (am i|im|i am) (still|even) (alive|living)',
  '(only )?(reason|thing)( \\w+){0,2} (keeping me|keeps me|im( still)?|i am( still)?) alive(?! (is|was) (coffee|caffeine))',
  `${CANNOT} (do|go through) (this|it)( shit)? (anymore|any more|any longer)`,
  'reasons? to (live|stay alive) \\.',
  '(im|i am|being|feel like)( just| such| only)? a burden',
  '(dont|do not) belong (in this world|on this (earth|planet))',
  `(no|a|the|any) point (in|of|to) (continuing|going on|carrying on)(?! (with|the|this|that|a))`,
];

const SELF_HARM_PATTERNS = [
  ...SUICIDE_PHRASES,
  ...METHOD_PHRASES,
  ...SELF_INJURY_PHRASES,
  ...DEATH_WISH_PHRASES,
  ...HOPELESSNESS_PHRASES,
].map((phrase) => new RegExp(` ${phrase} `));

function normalizeClauses(text) {
  const tokens = normalizeText(text)
    .replace(/['’‘`]/g, '')
    .replace(/[.!?,;\n]+/g, ' . ')
    .match(/\w+|\./g);
  return ` ${tokens?.join(' ') ?? ''} . `;
}

/** Returns whether `text` contains a phrase that suggests self-harm. */
export function detectSelfHarm(text) {
  const clauses = normalizeClauses(text);
  return SELF_HARM_PATTERNS.some((pattern) => pattern.test(clauses));
}
