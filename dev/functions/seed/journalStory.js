import { FACTS } from './journalFacts.js';

/** Exchanges that happen once, by the number of days before today. */
export const STORY = {
  89: {
    text: "I've been tired for months and I don't know why. By 3 pm I could sleep at my desk.",
    reply:
      "Months is a long time to run on empty. We'll look for what goes with your better days, and it's worth seeing a doctor too. Have you had a blood test?",
    facts: [FACTS.slump],
  },
  87: {
    text: 'For the record: 2,000 IU of vitamin D with breakfast, and 300 mg of magnesium at night when I remember.',
    reply:
      'Got it. The nights you forget are useful too, because they give us something to compare with.',
    facts: [FACTS.vitaminD, FACTS.magnesium],
  },
  84: {
    text: "I'm a designer and half my team is in Seattle, so their morning is my evening. Four coffees a day keep me upright.",
    reply:
      "So your work day ends twice. No wonder you're leaning on coffee. When is the last cup, usually?",
    facts: [FACTS.job, FACTS.coffee],
  },
  78: {
    text: 'Blood test is back. Everything fine except ferritin, which is low. The doctor wants to retest in three months.',
    reply:
      "I'm glad you went. After months of wondering, you have something real to follow up with your doctor. How did it feel to hear it?",
    facts: [FACTS.ferritin],
  },
  72: {
    text: "Dinner with Sam, two years since we moved in together. Had to send the salad back because I'm allergic to walnuts.",
    reply:
      'Happy two years to you both, and well caught on the salad. What was the best part of the evening?',
    facts: [FACTS.partner, FACTS.walnuts],
    tags: ['company'],
  },
  66: {
    text: 'Design review tomorrow and my stomach is in knots. I always get like this before presenting.',
    reply:
      "That knot shows how much you care about the work. You don't have to feel ready to be ready. What would help tonight?",
    facts: [FACTS.presenting],
    tags: ['stress'],
  },
  65: {
    text: 'The review went well! They asked me to lead the redesign.',
    reply:
      "Yesterday your stomach was in knots, and today they handed you the project. Let's remember that next time.",
    facts: [FACTS.promotion],
  },
  58: {
    text: 'Took the train to Leeds to see my sister Hanna. Nobody makes me laugh like she does.',
    reply:
      'You sound lighter just writing about her. Could you put the next visit in the diary before you leave?',
    facts: [FACTS.sister],
    tags: ['travel', 'company'],
  },
  51: {
    text: "One week on two coffees a day, both before noon. The headaches have gone and I don't miss the rest.",
    reply:
      "From four to two, through a week of headaches. That's a real change, and you made it quietly.",
    facts: [FACTS.lessCoffee],
  },
  43: {
    text: 'Hanna talked me into signing up for a 10 km run. My first one. What have I done?',
    reply:
      'Something brave, with someone who makes you laugh. Build up gently, and tell your doctor, given the ferritin.',
    facts: [FACTS.race, FACTS.sister],
  },
  36: {
    text: 'Sore throat and a blocked nose. Sam made soup.',
    reply:
      "Let yourself be looked after. The training plan will still be there when you're better.",
    tags: ['illness'],
  },
  27: {
    text: "Eggs for breakfast all week and I've barely touched the biscuit tin. Still get the 3 pm dip, but it's softer.",
    reply:
      'You added something good and the rest followed. When we started, you could have slept at your desk by three.',
    facts: [FACTS.breakfast, FACTS.slump],
  },
  19: {
    text: 'The 10 km plan has me at 5 km now. My left knee always aches after the downhill bit though.',
    reply:
      'Halfway already! Do listen to that knee, and have it looked at if it keeps aching. Is there a flatter route?',
    facts: [FACTS.race, FACTS.knee],
  },
  11: {
    text: 'Presenting the redesign to the board tomorrow. Knots again.',
    reply:
      'The last time you felt like this, they asked you to lead the whole project. The knots have been wrong before.',
    facts: [FACTS.presenting],
    tags: ['stress'],
  },
  4: {
    text: "Nearly time to retest my low ferritin. I'd like it sorted before the 10 km.",
    reply:
      'Good timing. You could take your energy chart along, so your doctor sees more than a single day.',
    facts: [FACTS.ferritin, FACTS.race],
  },
};
