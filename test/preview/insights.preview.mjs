import { buildItemCheckChange } from '@morrow/functions/domain/calendarItems';
import { addDays, listDates } from '@morrow/functions/domain/dates';
import { test } from './fixtures.mjs';
import { DEV_COMMANDS } from '../../dev/functions/devCommands.js';
import { getFunctionUrl } from '../../dev/functions/emulators.js';
import { mergeChanges } from '../../dev/functions/seed/mergeChanges.js';
import {
  buildExperimentHistory,
  buildMagnesiumHistory,
  buildSupplementChange,
  getToday,
  SHUFFLED_SCHEDULE,
} from '../support/insightFixtures.mjs';

const DAILY_SUPPLEMENT_NAMES = [
  'Vitamin D',
  'Zinc',
  'Creatine',
  'Omega-3 fish oil with vitamin E, high strength, two capsules with a meal',
];

function scrollToText(page, text) {
  return page
    .getByText(text)
    .first()
    .evaluate((element) => element.scrollIntoView());
}

test('insights with history', async ({ page, preview }) => {
  await preview.openAccount({ historyDayCount: 90 });
  await preview.pressControl('Insights tab', 'tab');
  await preview.captureScreen('insights-weekly', 'days logged');
  await scrollToText(page, 'Earlier weeks');
  await preview.captureScreen('insights-weekly-earlier');

  await preview.pressControl('Charts', 'radio');
  await preview.captureScreen('insights-charts-30', 'Mood · 30 days');
  await preview.pressControl('7 days', 'radio');
  await scrollToText(page, 'Sleep · 7 days');
  await page.getByRole('img', { name: /^Steps/ }).click();
  await preview.captureScreen('insights-charts-7');
  await preview.pressControl('90 days', 'radio');
  await scrollToText(page, 'Sleep · 90 days');
  await page.getByRole('img', { name: /^Sleep/ }).hover();
  await page.mouse.down();
  await page.mouse.move(100, 300, { steps: 5 });
  await preview.captureScreen('insights-charts-90', /^\w{3} \d+ \w{3}$/);
  await page.mouse.up();

  await preview.pressControl('Patterns', 'radio');
  await preview.captureScreen('insights-patterns', 'What seems to matter');
  await preview.pressControl(/^Your sleep .* late screen time/);
  await preview.captureScreen('insights-pattern-sleep', 'Each dot is one day');
  await preview.pressControl('Back');
  await preview.pressControl(/^Your energy .* Magnesium/);
  await preview.captureScreen('insights-pattern', 'Each dot is one day');
  await preview.pressControl('Test it for 28 days');
  await preview.captureScreen('experiment-setup', 'What should it change?');
  await preview.pressControl('Start tomorrow');
  await preview.captureScreen('experiment-setup-unconfirmed', 'First tick the box');
  await preview.pressControl(/not prescribed medication/, 'checkbox');
  await preview.pressControl('Start tomorrow');
  await preview.captureScreen('experiment-upcoming', 'Your plan');
  await preview.pressControl('Stop experiment');
  await preview.pressControl('Stop');
  await preview.captureScreen('experiment-stopped', 'Everything you logged is kept');
});

/** Opens a new account. Its `runJob` stores changes, then presses a job's button in the dev menu. */
async function openAccountWithJobs({ page, backend, preview }) {
  await page.route(getFunctionUrl('devCommands'), async (route) => {
    const { command, ...input } = route.request().postDataJSON();
    await DEV_COMMANDS[command](backend.dependencies, input);
    await route.fulfill({ json: {} });
  });
  const account = await preview.openAccount();
  await preview.pressControl('Insights tab', 'tab');

  async function runJob(jobName, changes = []) {
    await account.writeChanges(changes);
    await preview.pressControl('Dev menu');
    await preview.pressControl(`Run the ${jobName} job`);
    await page.getByRole('button', { name: 'Dev menu' }).waitFor();
  }
  return { account, runJob };
}

function buildDailySupplementChanges(name, index) {
  const itemId = `daily-${index}`;
  const checkChanges = listDates(addDays(getToday(), -30), getToday()).map((date) =>
    buildItemCheckChange({ itemId, date, done: true, at: `${date}T00:00:00.000Z` }),
  );
  return [buildSupplementChange(itemId, { name }), ...mergeChanges(checkChanges)];
}

test('insights from the first day to a withdrawn pattern', async ({ page, backend, preview }) => {
  const { account, runJob } = await openAccountWithJobs({ page, backend, preview });
  await preview.captureScreen('insights-empty', '0 of 21 days logged');
  await preview.pressControl('Charts', 'radio');
  await preview.captureScreen('insights-charts-empty', 'Your charts start with one check-in');

  await runJob('weekly', [
    { collection: 'users', id: account.uid, patch: { createdAt: '2020-01-01T00:00:00.000Z' } },
    ...buildMagnesiumHistory({ schedule: [true, false] }),
  ]);
  await preview.captureScreen('insights-charts-first-days', 'Energy · 7 days');
  await preview.pressControl('Weekly', 'radio');
  await scrollToText(page, '2 of 21 days logged');
  await preview.captureScreen('insights-weekly-too-few-days', 'Fewer than 3 days logged');

  const [card] = await account.listDocuments({ collection: 'weeklyInsights' });
  await runJob('weekly', buildMagnesiumHistory());
  await preview.pressControl('Patterns', 'radio');
  await preview.captureScreen('insights-patterns-pending', 'You have enough data');
  await runJob('pattern', DAILY_SUPPLEMENT_NAMES.flatMap(buildDailySupplementChanges));
  await scrollToText(page, 'Nothing to compare');
  await preview.captureScreen('insights-patterns-daily', 'nothing to compare them with');
  await preview.pressControl(/^Test it: Omega-3/);
  await preview.pressControl('Sleep', 'radio');
  await preview.captureScreen('experiment-setup-without-health-data', "isn't connected");
  await preview.pressControl('Mood', 'radio');
  await preview.setFakeState('network', { isOnline: false });
  await preview.captureScreen('experiment-setup-offline', 'You need a connection');
  await preview.setFakeState('network', { isOnline: true });
  await preview.pressControl('Back');

  await runJob('weekly', [{ collection: 'weeklyInsights', id: card.id, patch: null }]);
  await preview.pressControl('Weekly', 'radio');
  await preview.pressControl(/^A new pattern/);
  await runJob('pattern', buildMagnesiumHistory({ getEnergy: () => 3 }));
  await preview.captureScreen('insights-pattern-withdrawn', 'This pattern no longer holds');
  await preview.pressControl('Back to Insights');
  await preview.captureScreen('insights-weekly-withdrawn', 'Pattern withdrawn');

  const getEnergy = (index) => [2, 4, 3, 5, 1, 3, 2][index % 7];
  await runJob('pattern', buildMagnesiumHistory({ getEnergy }));
  await preview.pressControl('Patterns', 'radio');
  await preview.captureScreen('insights-patterns-chance', 'Nothing reliable yet');
  await preview.pressControl(/^Your energy .* Magnesium/);
  await preview.captureScreen('insights-pattern-chance', 'Each dot is one day');
});

test('experiment progress and results', async ({ page, backend, preview }) => {
  const { runJob } = await openAccountWithJobs({ page, backend, preview });
  const buildEndedHistory = (effect) =>
    buildExperimentHistory({
      elapsedDayCount: 31,
      getEnergy: (index) => [2, 3, 4, 3][index % 4] + (SHUFFLED_SCHEDULE[index - 1] ? effect : 0),
    });

  await runJob('pattern', [
    ...buildExperimentHistory({ elapsedDayCount: 11 }),
    buildSupplementChange('zinc', { name: 'Zinc' }),
  ]);
  await preview.pressControl('Patterns', 'radio');
  await preview.captureScreen('insights-patterns-gate', '11 of 21 days logged');
  await preview.pressControl('Calendar tab', 'tab');
  await preview.captureScreen('calendar-experiment', 'Experiment: on day');
  await preview.pressControl(/^Zinc/);
  await preview.pressControl(/^Test it/);
  await preview.captureScreen('experiment-setup-blocked', 'One experiment at a time');
  await preview.pressControl('See progress');
  await preview.captureScreen('experiment-progress', 'Your plan');

  const [endedExperimentChange] = buildEndedHistory(0);
  await runJob('pattern', [endedExperimentChange]);
  await preview.captureScreen('experiment-too-few-days', 'Too few days logged to tell');
  await runJob('pattern', buildEndedHistory(0));
  await preview.captureScreen('experiment-unclear', 'No clear difference in your');
  await runJob('pattern', buildEndedHistory(1));
  await preview.captureScreen('experiment-result', 'tends to be higher with');

  await runJob('pattern', [buildSupplementChange('magnesium', { endDate: getToday() })]);
  await preview.pressControl('Test it again');
  await preview.captureScreen('experiment-setup-untestable', "This can't be tested right now");
});
